// One employee's balance `adjustments`. An adjustment can be deleted, but not edited.
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { useHistoryMenuItem } from '../../hooks/useTransferMenuItems';
import SyncBadge from '../sync/SyncBadge';
import ActionRow from '../ui/ActionRow';
import HintRow from '../ui/HintRow';
import ListSection from '../ui/ListSection';
import OverflowMenu from '../ui/OverflowMenu';
import { formatDayCount } from './hrFormat';

const AdjustmentRow = ({ adjustment }) => {
    const historyItem = useHistoryMenuItem('leave-adjustments', adjustment);
    const deleteItem = useDeleteMenuItem('leave-adjustments', adjustment);
    const { reason, typeName, days } = adjustment;
    return (
        <ActionRow
            title={reason}
            subtitle={typeName}
            value={`${days > 0 ? '+' : ''}${formatDayCount(days)}`}
            badge={<SyncBadge record={adjustment} />}
        >
            <OverflowMenu label={`Actions for ${reason}`} items={[historyItem, deleteItem]} />
        </ActionRow>
    );
};

const LeaveAdjustmentsSection = ({ adjustments, onAdd }) => (
    <ListSection title="Adjustments" actionLabel="Adjust balance" onAction={onAdd}>
        {adjustments.map((adjustment) => (
            <AdjustmentRow key={adjustment.id} adjustment={adjustment} />
        ))}
        {adjustments.length === 0 && (
            <HintRow text="Adjust a balance to carry days over, or to set an opening balance." />
        )}
    </ListSection>
);

export default LeaveAdjustmentsSection;
