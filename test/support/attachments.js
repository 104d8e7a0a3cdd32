// Uploads attachments through the API, and operates a test device's pickers and share sheet.
import { readBody } from './clients.js';

export const PDF_CONTENT = Buffer.from('%PDF-1.4\n%%EOF\n');

export const postAttachment = (client, fields = {}) => {
    const { ownerResource = 'obligations', name = 'Receipt.pdf', content = PDF_CONTENT } = fields;
    return client
        .post('/attachments')
        .field('ownerResource', ownerResource)
        .attach('file', content, name);
};

export const createAttachment = (client, fields) => readBody(postAttachment(client, fields));

/** Makes the document picker of `device` resolve to a file with `name` and `content`. */
export const setPickedDocument = async (device, { name, content = PDF_CONTENT }) => {
    const uri = await device.files.writeCacheFile(name, content);
    const file = { uri, name, type: 'application/pdf', size: content.length };
    device.documentPicker.pickDocument = async () => ({ status: 'picked', file });
};

/** Returns the last file that `device` shared, with its content as `text`. */
export const readSharedFile = async ({ files, share }) => {
    const sharedFile = share.sharedFiles.at(-1);
    if (!sharedFile) {
        throw new Error('share.sharedFiles is empty');
    }
    return { ...sharedFile, text: await files.blobsByUri.get(sharedFile.uri).text() };
};
