// Uploads attachments through the API, and supplies files to a test device's pickers.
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
