import { useCommand } from '../../hooks/useCommand';
import { useRecordFormScreen } from '../../hooks/useRecordFormScreen';
import { showWriteConfirmation } from '../../utils/confirmations';

/**
 * A form screen for a record that is drafted and then posted. `saveDraftAction` only queues the
 * draft; `postAction` also runs `buildCommand(record)`.
 */
export const useDraftFormScreen = ({ buildCommand, ...options }) => {
    const runCommand = useCommand();
    const form = useRecordFormScreen({
        ...options,
        onSaved: (result, intent) =>
            intent === 'post'
                ? runCommand(buildCommand(result.record))
                : showWriteConfirmation('Draft saved', result),
    });
    return {
        ...form,
        saveDraftAction: { label: 'Save draft', variant: 'secondary', onPress: form.submitForm },
        postAction: { isBusy: form.isSubmitting, onPress: () => form.submitForm('post') },
    };
};
