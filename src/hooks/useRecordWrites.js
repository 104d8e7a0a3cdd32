import { useDispatch } from 'react-redux';

import ConflictDialog from '../components/sync/ConflictDialog';
import { useOpenDialog } from '../context/DialogContext';
import { RequestError } from '../services/RequestError';
import { createRecord, deleteRecord, discardWrite, updateRecord } from '../store/writes.thunks';

/**
 * Queueable writes for one-tap actions; a form that edits a record uses useRecordForm.
 * Each resolves to { record, isPending, failedWrite }; `failedWrite` is set while the user chooses
 * between conflicting values. Any other immediate rejection throws a RequestError for useAction or
 * a form to show. A later rejection is flagged in the sync list.
 */
export const useRecordWrites = (resourceName) => {
    const dispatch = useDispatch();
    const openDialog = useOpenDialog();

    const runWrite = async (thunk) => {
        const result = await dispatch(thunk);
        const { failedWrite } = result;
        if (failedWrite?.error.currentRecord) {
            openDialog(ConflictDialog, { write: failedWrite });
        } else if (failedWrite) {
            await dispatch(discardWrite(failedWrite));
            throw new RequestError(failedWrite.error);
        }
        return result;
    };

    return {
        createRecord: (values, options) => runWrite(createRecord(resourceName, values, options)),
        updateRecord: (record, values) => runWrite(updateRecord(resourceName, record, values)),
        deleteRecord: (record) => runWrite(deleteRecord(resourceName, record)),
    };
};
