// The changes to the record that the route's `resourceName` and `recordId` name.
import { AUDIT_ACTION_LABELS } from '@firmstead/domain/audit/auditEvents';
import { getResource } from '@firmstead/domain/resources';
import AuditEventList from '../../components/history/AuditEventList';
import EmptyListMessage from '../../components/ui/EmptyListMessage';
import ScreenLayout from '../../components/ui/ScreenLayout';
import { useReferencedRecord } from '../../hooks/useRecord';
import { useSyncStatus } from '../../hooks/useSyncStatus';

const getRowProps = ({ action }) => ({ title: AUDIT_ACTION_LABELS[action] });

const HistoryScreen = ({ route }) => {
    const { resourceName, recordId } = route.params;
    const record = useReferencedRecord(resourceName, recordId);
    const { pendingWrites } = useSyncStatus();
    const isUnsent = pendingWrites.some(
        (write) => write.method === 'POST' && write.recordId === recordId,
    );
    return (
        <ScreenLayout
            title={record ? `History of ${getResource(resourceName).getTitle(record)}` : 'History'}
        >
            {isUnsent ? (
                <EmptyListMessage
                    icon="history"
                    message="Its history starts once it has been sent."
                />
            ) : (
                <AuditEventList
                    path={`/${resourceName}/${recordId}/history`}
                    getRowProps={getRowProps}
                    emptyHint="No changes have been recorded."
                />
            )}
        </ScreenLayout>
    );
};

export default HistoryScreen;
