import { formatAmount } from '@firmstead/domain/money';
import { AMOUNT_COLUMN } from '../../components/accounting/amountColumn';
import JournalDetailPane from '../../components/accounting/journal/JournalDetailPane';
import { getEntryStatus } from '../../components/accounting/statuses';
import RecordBrowser from '../../components/records/RecordBrowser';
import StatusIndicator from '../../components/ui/StatusIndicator';
import { formatDate } from '../../utils/dateDisplay';
import { joinDetails } from '../../utils/textFormat';

const VIEWS = [
    { value: 'all', label: 'All' },
    {
        value: 'draft',
        label: 'Draft',
        query: { status: ['draft'] },
        emptyHint: 'No entry is waiting to be posted.',
    },
    {
        value: 'posted',
        label: 'Posted',
        query: { status: ['posted', 'reversed'] },
        emptyHint: 'Nothing has been posted yet.',
    },
];

const COLUMNS = [
    { title: 'Memo', renderCell: ({ memo }) => memo ?? 'No memo' },
    { title: 'Number', width: 96, renderCell: ({ number }) => number },
    { title: 'Date', width: 104, sortField: 'date', renderCell: ({ date }) => formatDate(date) },
    {
        title: 'Status',
        width: 96,
        renderCell: (entry) => <StatusIndicator {...getEntryStatus(entry)} />,
    },
    { ...AMOUNT_COLUMN, title: 'Amount', renderCell: ({ total }) => formatAmount(total) },
];

const getRowProps = (entry) => ({
    title: entry.memo ?? 'No memo',
    subtitle: joinDetails([entry.number, formatDate(entry.date)]),
    value: formatAmount(entry.total),
    status: getEntryStatus(entry),
});

const JournalListScreen = () => (
    <RecordBrowser
        resourceName="journal"
        title="Journal"
        addLabel="New entry"
        emptyHint="Record expenses, loans and anything else that moves money."
        views={VIEWS}
        columns={COLUMNS}
        getRowProps={getRowProps}
        DetailPane={JournalDetailPane}
    />
);

export default JournalListScreen;
