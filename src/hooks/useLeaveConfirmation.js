import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardConfirmation } from './useConfirmation';

/** Asks before a screen with a changed `form` is left. Returns the function to call once it is saved. */
export const useLeaveConfirmation = (form) => {
    const navigation = useNavigation();
    const confirmDiscard = useDiscardConfirmation();
    const isSavedRef = useRef(false);

    usePreventRemove(form.isDirty, ({ data }) => {
        if (isSavedRef.current) {
            navigation.dispatch(data.action);
            return;
        }
        confirmDiscard(() => {
            form.discardRejectedWrite?.();
            navigation.dispatch(data.action);
        });
    });

    return () => {
        isSavedRef.current = true;
    };
};
