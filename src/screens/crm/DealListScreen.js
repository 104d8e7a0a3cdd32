import {
    isDealOverdue,
    OPEN_DEALS_QUERY,
    UNINVOICED_DEALS_QUERY,
} from '@firmstead/domain/crm/deals';
import { formatAmount } from '@firmstead/domain/money';
import DealDetailPane from '../../components/crm/DealDetailPane';
import { describeDealDate, getDealRowProps, getDealStatus } from '../../components/crm/dealDisplay';
import RecordBrowser from '../../components/records/RecordBrowser';
import AppText from '../../components/ui/AppText';
import StatusIndicator from '../../components/ui/StatusIndicator';
import { useSession } from '../../hooks/useSession';

const VIEWS = [
    { value: 'all', label: 'All' },
    { value: 'open', label: 'Open', query: OPEN_DEALS_QUERY },
    { value: 'uninvoiced', label: 'To invoice', query: UNINVOICED_DEALS_QUERY },
];

const buildColumns = (session) => [
    { title: 'Deal', flex: 1.2, sortField: 'title', renderCell: ({ title }) => title },
    { title: 'Customer', renderCell: ({ customerName }) => customerName },
    {
        title: 'Stage',
        width: 90,
        renderCell: (deal) => <StatusIndicator {...getDealStatus(deal)} />,
    },
    {
        title: 'Close',
        renderCell: (deal) => (
            <AppText tone={isDealOverdue(deal, session.today) && 'danger'}>
                {describeDealDate(deal, session)}
            </AppText>
        ),
    },
    {
        title: 'Value',
        width: 144,
        isNumeric: true,
        sortField: 'value',
        renderCell: ({ value }) => formatAmount(value),
    },
];

const DealListScreen = () => {
    const session = useSession();
    return (
        <RecordBrowser
            resourceName="deals"
            title="Deals"
            addLabel="Add deal"
            emptyHint="Track the work you hope to win."
            views={VIEWS}
            columns={buildColumns(session)}
            getRowProps={getDealRowProps}
            DetailPane={DealDetailPane}
        />
    );
};

export default DealListScreen;
