// Compliance: the firm's filings by due date.
import {
    RECURRENCE_LABELS,
    UNFILED_OBLIGATION_STATUSES,
} from '@firmstead/domain/accounting/obligations';
import ObligationDetailPane from '../../components/accounting/obligations/ObligationDetailPane';
import { getObligationStatus } from '../../components/accounting/statuses';
import RecordBrowser from '../../components/records/RecordBrowser';
import Badge from '../../components/ui/Badge';
import StatusIndicator from '../../components/ui/StatusIndicator';
import { useSession } from '../../hooks/useSession';
import { toneColors } from '../../theme/tokens';
import { formatDate, formatListDate } from '../../utils/dateDisplay';
import { joinDetails } from '../../utils/textFormat';

const VIEWS = [
    { value: 'unfiled', label: 'To file', query: { status: UNFILED_OBLIGATION_STATUSES } },
    {
        value: 'filed',
        label: 'Filed',
        query: { status: ['filed'] },
        emptyHint: 'Nothing has been filed yet.',
    },
    { value: 'all', label: 'All', emptyHint: 'There are no filings yet.' },
];

const renderStatus = ({ isHighlighted, ...status }) =>
    isHighlighted ? (
        <Badge icon="clock-alert-outline" {...status} />
    ) : (
        <StatusIndicator {...status} />
    );

const buildColumns = (today) => [
    { title: 'Filing', renderCell: ({ title }) => title },
    {
        title: 'Due',
        width: 104,
        sortField: 'dueDate',
        renderCell: ({ dueDate }) => formatDate(dueDate),
    },
    { title: 'Repeats', width: 84, renderCell: ({ recurrence }) => RECURRENCE_LABELS[recurrence] },
    { title: 'Document', width: 84, renderCell: ({ attachmentId }) => attachmentId && 'Attached' },
    {
        title: 'Status',
        width: 132,
        renderCell: (obligation) => renderStatus(getObligationStatus(obligation, today)),
    },
];

const ObligationListScreen = () => {
    const { today } = useSession();
    const getRowProps = (obligation) => {
        const status = getObligationStatus(obligation, today);
        return {
            title: obligation.title,
            subtitle: joinDetails([
                `Due ${formatListDate(obligation.dueDate, today)}`,
                obligation.attachmentId && 'document attached',
            ]),
            status,
            style: status.isHighlighted && { backgroundColor: toneColors[status.tone].tint },
        };
    };

    return (
        <RecordBrowser
            resourceName="obligations"
            title="Compliance"
            addLabel="Add filing"
            emptyHint="Keep tax returns, licences and other deadlines here."
            views={VIEWS}
            columns={buildColumns(today)}
            getRowProps={getRowProps}
            DetailPane={ObligationDetailPane}
        />
    );
};

export default ObligationListScreen;
