// The camera and the document picker, as the browser's file input.

const ACCEPTED_TYPES = {
    attachment: 'application/pdf,image/*',
    photo: 'image/jpeg,image/png',
    spreadsheet: '.csv,.txt,.xlsx',
};

/** Resolves to the chosen File, or to undefined. */
const openFileInput = (accept) =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept });
        input.addEventListener('change', () => resolve(input.files[0]));
        input.addEventListener('cancel', () => resolve(undefined));
        input.click();
    });

export const createBrowserPickers = (files) => {
    const pickFile = async (kind) => {
        const file = await openFileInput(ACCEPTED_TYPES[kind]);
        if (!file) {
            return { status: 'cancelled' };
        }
        const { name, type, size } = file;
        return { status: 'picked', file: { uri: files.registerBlob(file), name, type, size } };
    };
    const pickPhoto = () => pickFile('photo');

    return {
        camera: { takePhoto: pickPhoto, pickPhoto },
        documentPicker: { pickDocument: pickFile },
    };
};
