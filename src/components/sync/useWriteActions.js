import { formatCount } from '@firmstead/domain/text';
import { useOpenDialog } from '../../context/DialogContext';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useStoredRecord } from '../../hooks/useRecord';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useDependentWriteCounter, useSyncActions } from '../../hooks/useSyncStatus';
import ConflictDialog from './ConflictDialog';

/** Returns the buttons that apply to `write`, as ActionButton props. */
export const useWriteActions = (write, description) => {
    const { organization } = useSession();
    const storedRecord = useStoredRecord(write.resourceName, write.recordId);
    const { canOpenRecordForm, openRecordForm } = useRecordNavigation();
    const { retryWrite, discardWrite } = useSyncActions();
    const countDependentWrites = useDependentWriteCounter();
    const confirmAction = useConfirmation();
    const openDialog = useOpenDialog();

    const record = write.resourceName === 'organizations' ? organization : storedRecord;
    const isConflict = Boolean(write.error?.currentRecord);
    // A write that refers to a rejected record, such as an upload, can be edited to omit it.
    const hasInvalidValues =
        [413, 422].includes(write.error?.status) || write.error?.code === 'dependency_failed';
    const canCorrect =
        hasInvalidValues &&
        write.orgId === organization?.id &&
        canOpenRecordForm(write.resourceName) &&
        (write.method === 'POST' || (write.method === 'PATCH' && record));

    const confirmDiscard = () => {
        const dependentCount = countDependentWrites(write);
        const dependentText =
            dependentCount > 0 ? `, with ${formatCount(dependentCount, 'change')} based on it` : '';
        confirmAction({
            title: 'Discard this change?',
            message: `“${description}” will be removed from this device${dependentText}.`,
            confirmLabel: 'Discard',
            isDestructive: true,
            onConfirm: () => discardWrite(write),
        });
    };

    return [
        { label: 'Discard', variant: 'secondary', onPress: confirmDiscard },
        !isConflict && { label: 'Retry', variant: 'secondary', onPress: () => retryWrite(write) },
        canCorrect && {
            label: 'Correct',
            onPress: () => openRecordForm(write.resourceName, { record, failedWrite: write }),
        },
        isConflict && { label: 'Compare', onPress: () => openDialog(ConflictDialog, { write }) },
    ].filter(Boolean);
};
