import { useDispatch } from 'react-redux';

import ConflictDialog from '../components/sync/ConflictDialog';
import { useOpenDialog } from '../context/DialogContext';
import { RequestError } from '../services/RequestError';
import { createRecord, deleteRecord, discardWrite, updateRecord } from '../store/writes.thunks';

/**
 * Queueable writes for one-tap actions; a form that edits a record uses useRecordForm.
 * Each resolves to { record, isPending, failedWrite }; `failedWrite` is set while the user chooses
 * between conflicting values. Any other immediate rejection throws a RequestError for useAction or
 * a form to show. A later rejection is flagged in the sync list. The `onConflictResolved` option of
 * updateRecord receives the result of the user's choice.
 */
export const useRecordWrites = (resourceName) => {
    const dispatch = useDispatch();
    const openDialog = useOpenDialog();

    const runWrite = async (thunk, { onConflictResolved } = {}) => {
        const result = await dispatch(thunk);
        const { failedWrite } = result;
        if (failedWrite?.error.currentRecord) {
            openDialog(ConflictDialog, { write: failedWrite, onResolved: onConflictResolved });
        } else if (failedWrite) {
            await dispatch(discardWrite(failedWrite));
            throw new RequestError(failedWrite.error);
        }
        return result;
    };

    return {
        createRecord: (values, options) => runWrite(createRecord(resourceName, values, options)),
        updateRecord: (record, values, options) =>
            runWrite(updateRecord(resourceName, record, values), options),
        deleteRecord: (record) => runWrite(deleteRecord(resourceName, record)),
    };
};
