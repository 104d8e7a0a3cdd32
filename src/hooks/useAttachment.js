import { useState } from 'react';
import { useSelector } from 'react-redux';

import {
    ATTACHMENT_CONTENT_TYPES,
    ATTACHMENT_TYPES_LABEL,
    MAX_ATTACHMENT_BYTES,
    MAX_ATTACHMENT_MEGABYTES,
} from '@firmstead/domain/attachments/attachments';
import { useDevice } from '../context/DeviceContext';
import { selectUserWrites } from '../store/writeQueue.slice';
import { createId } from '../utils/ids';
import { useAction } from './useAction';
import { useReferencedRecord } from './useRecord';
import { useRecordWrites } from './useRecordWrites';

// A file provider may report a JPEG as image/jpg, or report no specific type.
const PICKABLE_TYPES = [...ATTACHMENT_CONTENT_TYPES, 'image/jpg', 'application/octet-stream'];

const MESSAGES_BY_PICKER_STATUS = {
    denied: 'Allow Firmstead to use the camera and photos in this device’s settings.',
    failed: 'That file couldn’t be read. Try again, or choose another.',
};

// The server checks the content. These checks reject a file at once, also while offline.
const findPickerError = ({ status, file }) => {
    if (status !== 'picked') {
        return MESSAGES_BY_PICKER_STATUS[status];
    }
    if (file.size > MAX_ATTACHMENT_BYTES) {
        return `Choose a file of at most ${MAX_ATTACHMENT_MEGABYTES} MB.`;
    }
    return PICKABLE_TYPES.includes(file.type)
        ? undefined
        : `Choose a ${ATTACHMENT_TYPES_LABEL} file.`;
};

/**
 * Returns { attachment, localUri, uploadStatus, progress }. While the upload is in the write queue,
 * it has a `localUri` and `uploadStatus` is 'pending' or 'failed'.
 * `progress` is 0 to 1 while it is being sent.
 */
export const useAttachment = (attachmentId) => {
    const { files } = useDevice();
    const write = useSelector((state) =>
        selectUserWrites(state).find(({ recordId }) => recordId === attachmentId),
    );
    const progress = useSelector(({ connection: { upload } }) =>
        upload && upload.recordId === attachmentId ? upload.progress : undefined,
    );
    const storedAttachment = useReferencedRecord('attachments', write ? null : attachmentId);
    if (!write) {
        return { attachment: storedAttachment };
    }
    return {
        attachment: { ...write.body, contentType: write.file.type },
        localUri: files.getFileUri(write.file),
        uploadStatus: write.error ? 'failed' : 'pending',
        progress,
    };
};

/**
 * Queues picked files for upload. `onChange` receives the new attachment's id, or null on removal,
 * and may throw a RequestError. `onFailure` is called if the upload is then rejected.
 */
export const useAttachmentUpload = ({ ownerResource, onChange, onFailure }) => {
    const device = useDevice();
    const { createRecord } = useRecordWrites('attachments');
    const { runAction, isRunning, errorMessage } = useAction();
    const [pickerError, setPickerError] = useState();

    const uploadFile = async (pickedFile) => {
        const id = createId(device);
        const file = await device.files.storeFile(pickedFile);
        try {
            // onChange does not wait for the upload, so a record saved meanwhile includes the file.
            await Promise.all([
                createRecord({ id, ownerResource, name: file.name }, { file }),
                onChange(id),
            ]);
        } catch (error) {
            onFailure?.();
            throw error;
        }
    };

    /** `openPicker(device)` resolves to a picker adapter's result. */
    const attachFile = (openPicker) =>
        runAction(async () => {
            const result = await openPicker(device);
            const error = findPickerError(result);
            setPickerError(error);
            if (result.status === 'picked' && !error) {
                await uploadFile(result.file);
            }
        });

    const removeFile = () => runAction(() => onChange(null));

    return {
        attachFile,
        removeFile,
        isBusy: isRunning,
        errorMessage: errorMessage ?? pickerError,
    };
};
