import { useNavigation, useRoute } from '@react-navigation/native';

import { useRecordForm } from './useRecordForm';
import { useRecordNavigation } from './useRecordNavigation';

/**
 * useRecordForm for a long form that is a screen, with the route's params as its options.
 * Once `onSaved` has resolved the screen closes, and a new record is shown. Pass the result to
 * <ScreenForm>.
 */
export const useRecordFormScreen = ({ onSaved, ...options }) => {
    const navigation = useNavigation();
    const { params } = useRoute();
    const { replaceFormWithRecord } = useRecordNavigation();

    const closeScreen = (record) => {
        form.isSavedRef.current = true;
        if (params?.record || params?.failedWrite) {
            navigation.goBack();
        } else {
            replaceFormWithRecord(options.resourceName, record.id);
        }
    };

    const form = useRecordForm({
        ...options,
        ...params,
        onSaved: async (result, intent) => {
            await onSaved(result, intent);
            // The user may have left during a slow save.
            if (navigation.isFocused()) {
                closeScreen(result.record);
            }
        },
    });
    return form;
};
