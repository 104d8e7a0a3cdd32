// Uploads and downloads. attachmentOwners.js links an upload to its record.
import { subDays } from 'date-fns/subDays';
import { fileTypeFromBuffer } from 'file-type/core';

import {
    ATTACHMENT_CONTENT_TYPES,
    ATTACHMENT_TYPES_LABEL,
    attachmentResource,
} from '@firmstead/domain/attachments/attachments';
import { RuleViolationError } from '@firmstead/domain/errors';
import { buildFileName } from '@firmstead/domain/fileNames';
import { NotFoundError } from '../../errors.js';
import { ContentResponse } from '../../http/responses.js';
import { assertPermission } from '../organization/access.service.js';
import {
    attachmentRepository,
    deleteUnlinkedAttachments,
    findAttachmentContent,
    insertAttachmentContent,
} from './attachments.repository.js';

// A device can go offline between an upload and the queued write that links it.
const UNLINKED_RETENTION_DAYS = 30;
const MAX_IMAGE_PIXELS = 64_000_000;
const JPEG_QUALITY = 90;
const EXTENSION_PATTERN = /\.[a-z]\w{1,4}$/i;

const throwUnreadableFileError = (error) => {
    throw new RuleViolationError('unreadable_file', `file cannot be decoded: ${error.message}`, {
        file: 'That file is damaged or too large to read. Choose another.',
    });
};

const detectFileType = async (content) => {
    const fileType = await fileTypeFromBuffer(new Uint8Array(content)).catch(
        throwUnreadableFileError,
    );
    if (!ATTACHMENT_CONTENT_TYPES.includes(fileType?.mime)) {
        throw new RuleViolationError(
            'unsupported_file_type',
            `content type ${fileType?.mime ?? 'unknown'} is not one of ${ATTACHMENT_CONTENT_TYPES}`,
            { file: `Choose a ${ATTACHMENT_TYPES_LABEL} file.` },
        );
    }
    return fileType;
};

// sharp's output has no EXIF, XMP or IPTC, so the EXIF orientation is applied to the pixels first.
const removeImageMetadata = async (content) => {
    // Loaded on first use, to save memory in a process that receives no image.
    const { default: sharp } = await import('sharp');
    // No image is decoded twice, so libvips's cache would only hold memory.
    sharp.cache(false);
    return sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_IMAGE_PIXELS })
        .jpeg({ quality: JPEG_QUALITY, force: false })
        .toBuffer()
        .catch(throwUnreadableFileError);
};

/** Checks and cleans the uploaded `file`. The stored name has the extension of the detected type. */
export const prepareAttachment = async (context, { file, name = file.name, ...fields }) => {
    assertPermission(context, `${fields.ownerResource}.update`);
    const { mime, ext } = await detectFileType(file.content);
    return {
        ...fields,
        name: buildFileName(name.replace(EXTENSION_PATTERN, ''), ext),
        contentType: mime,
        content: mime.startsWith('image/') ? await removeImageMetadata(file.content) : file.content,
    };
};

export const createAttachment = async (context, { content, ...fields }) => {
    await deleteUnlinkedAttachments(context, subDays(context.now, UNLINKED_RETENTION_DAYS));
    const attachment = await attachmentRepository.insertRecord(context, {
        ...fields,
        size: content.length,
    });
    await insertAttachmentContent(context, attachment, content);
    return attachment;
};

export const downloadAttachment = async (context, attachment) => {
    const content = await findAttachmentContent(context, attachment);
    if (!content) {
        throw new NotFoundError(attachmentResource.name, attachment.id);
    }
    return new ContentResponse({
        contentType: attachment.contentType,
        fileName: attachment.name,
        content,
    });
};
