// The list of every payment or credit note. `settlementType` is one of settlementTypes.js.
import { formatAmount } from '@firmstead/domain/money';
import { formatDate } from '../../../utils/dateDisplay';
import { joinDetails } from '../../../utils/textFormat';
import RecordBrowser from '../../records/RecordBrowser';
import StatusIndicator from '../../ui/StatusIndicator';
import { AMOUNT_COLUMN } from '../amountColumn';

const buildColumns = ({ getLabel, getStatus }) => [
    { title: 'Customer', renderCell: ({ customerName }) => customerName },
    { title: 'Invoice', width: 92, renderCell: ({ invoiceNumber }) => invoiceNumber },
    { title: 'Date', width: 104, sortField: 'date', renderCell: ({ date }) => formatDate(date) },
    {
        title: 'Details',
        renderCell: (settlement) => {
            const status = getStatus?.(settlement);
            return status ? <StatusIndicator {...status} /> : getLabel(settlement);
        },
    },
    { ...AMOUNT_COLUMN, title: 'Amount', renderCell: ({ amount }) => formatAmount(amount) },
];

const SettlementBrowser = ({ settlementType, DetailPane }) => (
    <RecordBrowser
        resourceName={settlementType.resourceName}
        title={settlementType.title}
        addLabel={settlementType.addLabel}
        emptyHint={settlementType.emptyHint}
        columns={buildColumns(settlementType)}
        getRowProps={(settlement) => ({
            title: settlement.customerName,
            subtitle: joinDetails([
                settlement.number ?? settlement.invoiceNumber,
                formatDate(settlement.date),
            ]),
            value: formatAmount(settlement.amount),
            status: settlementType.getStatus?.(settlement),
        })}
        DetailPane={DetailPane}
    />
);

export default SettlementBrowser;
