import { RECURRENCE_LABELS } from '@firmstead/domain/accounting/obligations';
import { useAction } from '../../../hooks/useAction';
import { useDeleteMenuItem } from '../../../hooks/useDeleteMenuItem';
import { usePermission } from '../../../hooks/usePermission';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useRecordWrites } from '../../../hooks/useRecordWrites';
import { useSession } from '../../../hooks/useSession';
import { showWriteConfirmation } from '../../../utils/confirmations';
import { formatDate } from '../../../utils/dateDisplay';
import AttachmentTile from '../../files/AttachmentTile';
import RecordDetailLayout from '../../records/RecordDetailLayout';
import FooterBar from '../../ui/FooterBar';
import ListRow from '../../ui/ListRow';
import ListSection from '../../ui/ListSection';
import { getObligationStatus } from '../statuses';

const ObligationFooter = ({ obligation }) => {
    const { updateRecord } = useRecordWrites('obligations');
    const { runAction, isRunning, errorMessage } = useAction();
    const isFiled = obligation.status === 'filed';
    const createsNext =
        !isFiled && obligation.recurrence !== 'none' && !obligation.hasNextOccurrence;

    const setStatus = (status, confirmation) =>
        runAction(async () =>
            showWriteConfirmation(confirmation, await updateRecord(obligation, { status })),
        );
    const action = isFiled
        ? {
              label: 'Reopen',
              variant: 'secondary',
              onPress: () => setStatus('open', 'Filing reopened'),
          }
        : { label: 'Mark as filed', onPress: () => setStatus('filed', 'Marked as filed') };

    return (
        <FooterBar
            hint={createsNext && 'Filing this one adds the next.'}
            errorMessage={errorMessage}
            actions={[{ ...action, isBusy: isRunning }]}
        />
    );
};

const ObligationDetailPane = ({ record: obligation, loadState, onClose }) => {
    const { today } = useSession();
    const { openRecordForm } = useRecordNavigation();
    const { updateRecord } = useRecordWrites('obligations');
    const canEdit = usePermission('obligations.update');
    const deleteItem = useDeleteMenuItem('obligations', obligation, onClose);

    const setAttachment = async (attachmentId) => {
        const result = await updateRecord(obligation, { attachmentId });
        showWriteConfirmation(attachmentId ? 'Document attached' : 'Document removed', result);
    };

    return (
        <RecordDetailLayout
            resourceName="obligations"
            record={obligation}
            loadState={loadState}
            status={getObligationStatus(obligation, today)}
            onEdit={canEdit && (() => openRecordForm('obligations', { record: obligation }))}
            menuItems={[deleteItem]}
            footer={canEdit && <ObligationFooter obligation={obligation} />}
        >
            <ListSection title="Details">
                <ListRow
                    icon="calendar-blank-outline"
                    title="Due"
                    value={formatDate(obligation.dueDate)}
                />
                <ListRow
                    icon="repeat"
                    title="Repeats"
                    value={RECURRENCE_LABELS[obligation.recurrence]}
                />
                {obligation.filedDate && (
                    <ListRow
                        icon="check-circle-outline"
                        title="Filed on"
                        value={formatDate(obligation.filedDate)}
                    />
                )}
            </ListSection>
            <AttachmentTile
                label="Document"
                ownerResource="obligations"
                attachmentId={obligation.attachmentId}
                onChange={canEdit && setAttachment}
            />
        </RecordDetailLayout>
    );
};

export default ObligationDetailPane;
