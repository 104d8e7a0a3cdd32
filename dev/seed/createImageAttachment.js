import sharp from 'sharp';

import {
    createAttachment,
    prepareAttachment,
} from '../../server/src/modules/attachments/attachments.service.js';

/** Renders `svg` as a PNG, and uploads it for a record of `ownerResource`. */
export const createImageAttachment = async (context, { ownerResource, name, svg }) => {
    const content = await sharp(Buffer.from(svg)).png().toBuffer();
    const upload = { ownerResource, file: { name, content } };
    return createAttachment(context, await prepareAttachment(context, upload));
};
