// Asks for the date of a reversal, then runs `command` with it. It cannot precede `originalDate`.
import { reversalSchema } from '@firmstead/domain/accounting/journal';
import { getLaterDate } from '@firmstead/domain/dates';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import OnlineFormDialog from '../sync/OnlineFormDialog';
import DateInputField from '../ui/DateInputField';

const ReversalDialog = ({ command, originalDate, ...dialogProps }) => {
    const { today } = useSession();
    const runCommand = useCommand();
    const form = useValidatedForm({
        schema: reversalSchema,
        defaultValues: { date: getLaterDate(today, originalDate) },
        onSubmit: async (body) => {
            await runCommand({ ...command, body });
            dialogProps.onClose();
        },
    });

    return (
        <OnlineFormDialog form={form} isDestructive {...dialogProps}>
            <DateInputField name="date" label="Date of the reversal" />
        </OnlineFormDialog>
    );
};

export default ReversalDialog;
