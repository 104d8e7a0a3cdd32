import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDiscardConfirmation } from './useConfirmation';

/**
 * Asks before the screen is left while `isDirty`. A save closes its screen before the next render,
 * so it sets `isSavedRef.current` to skip the question.
 */
export const useLeaveConfirmation = ({ isDirty, isSavedRef, onDiscard }) => {
    const navigation = useNavigation();
    const confirmDiscard = useDiscardConfirmation();

    usePreventRemove(isDirty, ({ data }) => {
        if (isSavedRef?.current) {
            navigation.dispatch(data.action);
            return;
        }
        confirmDiscard(() => {
            onDiscard?.();
            navigation.dispatch(data.action);
        });
    });
};
