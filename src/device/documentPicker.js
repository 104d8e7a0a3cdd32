// The system's document picker. The chosen file is copied, because access to it is temporary.
import { stat } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { convertUriToPath, moveToCache } from './fileSystem';

// The library's `types.images` includes formats that the API rejects, such as HEIC.
const IMAGE_TYPES = Platform.select({
    ios: ['public.jpeg', 'public.png'],
    android: ['image/jpeg', 'image/png'],
});

const TYPES_BY_KIND = {
    attachment: [types.pdf, ...IMAGE_TYPES],
    // Android's providers also label a CSV file as plain text or as an Excel workbook.
    spreadsheet: [types.csv, types.plainText, types.xls, types.xlsx],
};

// A provider need not report a name or a type, and Android cannot upload a file without a type.
const DEFAULT_NAME = 'Document';
const DEFAULT_TYPE = 'application/octet-stream';

// IN_PROGRESS is the second tap of a double tap; the first still awaits its result.
const CANCELLATION_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

const copyPickedFile = async (pickedFile) => {
    const [copy] = await keepLocalCopy({
        files: [{ uri: pickedFile.uri, fileName: DEFAULT_NAME }],
        destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
        return { status: 'failed' };
    }
    const name = pickedFile.name ?? DEFAULT_NAME;
    const uri = await moveToCache(copy.localUri, name);
    const { size } = await stat(convertUriToPath(uri));
    return { status: 'picked', file: { uri, name, type: pickedFile.type ?? DEFAULT_TYPE, size } };
};

const pickDocument = async (kind) => {
    try {
        const [pickedFile] = await pick({ type: TYPES_BY_KIND[kind] });
        return await copyPickedFile(pickedFile);
    } catch (error) {
        return { status: CANCELLATION_CODES.includes(error.code) ? 'cancelled' : 'failed' };
    }
};

export const documentPicker = { pickDocument };
