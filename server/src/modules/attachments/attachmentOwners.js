// Keeps the `attachmentId` of an owner record and its attachment consistent.
import { createInvalidReferenceError, getReferencedRecord } from '../../database/references.js';
import { attachmentRepository, updateAttachmentOwner } from './attachments.repository.js';

const assertAttachmentLinkable = async (context, ownerResource, input) => {
    const attachment = await getReferencedRecord(
        context,
        attachmentRepository,
        input,
        'attachmentId',
    );
    if (attachment.ownerResource !== ownerResource || attachment.ownerId) {
        throw createInvalidReferenceError('attachmentId');
    }
};

const deleteAttachment = async (context, attachmentId) => {
    if (attachmentId) {
        const attachment = await attachmentRepository.getRecord(context, attachmentId);
        await attachmentRepository.deleteRecord(context, attachment);
    }
};

/**
 * Returns `repository` with an insertRecord, updateRecord and deleteRecord that accept only an
 * unlinked upload for `ownerResource`, and that delete the attachment which a record loses.
 */
export const addAttachmentLinking = (ownerResource, repository) => {
    const saveAndLink = async (context, input, saveRecord) => {
        if (!input.attachmentId) {
            return saveRecord();
        }
        await assertAttachmentLinkable(context, ownerResource, input);
        const record = await saveRecord();
        await updateAttachmentOwner(context, record);
        return record;
    };

    const insertRecord = (context, input) =>
        saveAndLink(context, input, () => repository.insertRecord(context, input));

    const updateRecord = async (context, record, values) => {
        const saveRecord = () => repository.updateRecord(context, record, values);
        if (values.attachmentId === undefined || values.attachmentId === record.attachmentId) {
            return saveRecord();
        }
        const updatedRecord = await saveAndLink(context, values, saveRecord);
        await deleteAttachment(context, record.attachmentId);
        return updatedRecord;
    };

    const deleteRecord = async (context, record) => {
        await repository.deleteRecord(context, record);
        await deleteAttachment(context, record.attachmentId);
    };

    return { ...repository, insertRecord, updateRecord, deleteRecord };
};
