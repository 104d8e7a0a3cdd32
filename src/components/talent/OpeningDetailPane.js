import { groupByField } from '@firmstead/domain/objects';
import { formatCount } from '@firmstead/domain/text';
import { useAction } from '../../hooks/useAction';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { showWriteConfirmation } from '../../utils/confirmations';
import RecordListDetailLayout from '../records/RecordListDetailLayout';
import SyncBadge from '../sync/SyncBadge';
import EmptyListMessage from '../ui/EmptyListMessage';
import FooterBar from '../ui/FooterBar';
import InitialsAvatar from '../ui/InitialsAvatar';
import ListRow from '../ui/ListRow';
import MetricPanel from '../ui/MetricPanel';
import { CANDIDATE_STAGE_OPTIONS, getCandidateStatus, getOpeningStatus } from './recruitingDisplay';

const OpeningDetailPane = ({ record: opening, onClose }) => {
    const { getRecordLink, openRecordForm, openRoute } = useRecordNavigation();
    const { isExpanded } = useWindowSizeClass();
    const { updateRecord } = useRecordWrites('openings');
    const { runAction, errorMessage } = useAction();
    const canEdit = usePermission('openings.update');
    const canAddCandidate = usePermission('candidates.create');
    const query = { openingId: opening.id };
    const candidates = useCompleteRecordList('candidates', query);
    const candidatesByStage = groupByField(candidates.records, 'stage');
    const isOpen = opening.status === 'open';
    const deleteItem = useDeleteMenuItem('openings', opening, onClose, {
        disabledReason: candidates.records.length > 0 && 'It has candidates',
    });

    const toggleStatus = async () => {
        const result = await updateRecord(opening, { status: isOpen ? 'closed' : 'open' });
        showWriteConfirmation(isOpen ? 'Opening closed' : 'Opening reopened', result);
    };
    const statusItem = canEdit && {
        label: isOpen ? 'Close opening' : 'Reopen',
        icon: isOpen ? 'lock-outline' : 'lock-open-variant-outline',
        onPress: () => runAction(toggleStatus),
    };
    const actions = [
        {
            label: 'Open board',
            variant: 'secondary',
            onPress: () => openRoute('Candidates', query),
        },
        canAddCandidate &&
            isOpen && {
                label: 'Add candidate',
                onPress: () => openRecordForm('candidates', { initialValues: query }),
            },
    ];
    const metrics = CANDIDATE_STAGE_OPTIONS.map(({ value, label }) => ({
        label,
        value: candidatesByStage.get(value)?.length ?? 0,
    }));
    const renderCandidate = (candidate) => (
        <ListRow
            leading={<InitialsAvatar name={candidate.name} />}
            title={candidate.name}
            subtitle={candidate.rating && formatCount(candidate.rating, 'star')}
            status={getCandidateStatus(candidate)}
            badge={<SyncBadge record={candidate} />}
            onPress={getRecordLink('candidates', candidate.id)}
        />
    );

    return (
        <RecordListDetailLayout
            resourceName="openings"
            record={opening}
            title={opening.title}
            subtitle={opening.department}
            status={getOpeningStatus(opening)}
            onEdit={canEdit && (() => openRecordForm('openings', { record: opening }))}
            menuItems={[statusItem, deleteItem]}
            rows={candidates.records}
            renderRow={renderCandidate}
            loadState={candidates}
            emptyMessage={<EmptyListMessage message="Nobody has applied yet." />}
            footer={
                <FooterBar
                    hint={canEdit && !isOpen && 'Reopen it to add candidates.'}
                    errorMessage={errorMessage}
                    actions={actions}
                />
            }
        >
            {candidates.records.length > 0 && (
                <MetricPanel metrics={metrics} minColumnWidth={isExpanded ? 160 : 100} />
            )}
        </RecordListDetailLayout>
    );
};

export default OpeningDetailPane;
