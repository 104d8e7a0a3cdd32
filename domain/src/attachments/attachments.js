// An attachment is a file that one record of an owner resource refers to by `attachmentId`.
import { defineResource } from '../defineResource.js';
import { buildEnumSchema, buildTextSchema } from '../fields.js';
import { MAX_TEXT_LENGTH } from '../limits.js';

export const ATTACHMENT_OWNER_RESOURCES = ['obligations', 'candidates'];

export const MAX_ATTACHMENT_MEGABYTES = 10;
export const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1024 * 1024;

export const ATTACHMENT_CONTENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];
export const ATTACHMENT_TYPES_LABEL = 'PDF, JPEG or PNG';

export const getAttachmentUrl = (attachmentId) => `/attachments/${attachmentId}/content`;

export const attachmentResource = defineResource({
    name: 'attachments',
    label: 'File',
    fields: {
        ownerResource: buildEnumSchema(ATTACHMENT_OWNER_RESOURCES),
        name: buildTextSchema(MAX_TEXT_LENGTH).optional(),
    },
    getTitle: (attachment) => attachment.name ?? 'File',
});
