import * as z from 'zod';

import {
    attachmentResource,
    MAX_ATTACHMENT_BYTES,
} from '@firmstead/domain/attachments/attachments';
import { idSchema } from '@firmstead/domain/fields';
import { attachmentRepository } from './attachments.repository.js';
import { createAttachment, downloadAttachment, prepareAttachment } from './attachments.service.js';

const uploadSchema = z.strictObject({
    id: idSchema.optional(),
    ...attachmentResource.fields,
    file: z.object(
        { name: attachmentResource.fields.name, content: z.instanceof(Buffer) },
        'Choose a file.',
    ),
});

export const attachmentRoutes = [
    {
        method: 'GET',
        path: '/attachments',
        permission: 'attachments.read',
        schema: attachmentResource.querySchema,
        handle: attachmentRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/attachments/:id',
        permission: 'attachments.read',
        load: attachmentRepository.getRecord,
    },
    {
        method: 'GET',
        path: '/attachments/:id/content',
        permission: 'attachments.read',
        load: attachmentRepository.getRecord,
        handle: downloadAttachment,
    },
    {
        method: 'POST',
        path: '/attachments',
        permission: 'attachments.create',
        maxFileBytes: MAX_ATTACHMENT_BYTES,
        schema: uploadSchema,
        prepare: prepareAttachment,
        handle: createAttachment,
        status: 201,
    },
];
