import Toast from 'react-native-toast-message';

export const showConfirmation = (title, detail) =>
    Toast.show({ type: 'confirmation', text1: title, text2: detail });

export const hideConfirmation = () => Toast.hide();

/** Confirms the result of a queueable write. */
export const showWriteConfirmation = (title, { isPending, failedWrite }) => {
    if (!failedWrite) {
        showConfirmation(title, isPending ? 'It will be sent as soon as possible.' : undefined);
    }
};
