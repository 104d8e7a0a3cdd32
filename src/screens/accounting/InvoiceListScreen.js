import { useWindowDimensions } from 'react-native';

import { UNPAID_INVOICE_STATUSES } from '@firmstead/domain/accounting/invoices';
import { addCalendarDays } from '@firmstead/domain/dates';
import { formatAmount } from '@firmstead/domain/money';
import { AMOUNT_COLUMN } from '../../components/accounting/amountColumn';
import InvoiceDetailPane from '../../components/accounting/invoices/InvoiceDetailPane';
import {
    CREDIT_NOTE_TYPE,
    PAYMENT_TYPE,
} from '../../components/accounting/settlements/settlementTypes';
import { getInvoiceStatus } from '../../components/accounting/statuses';
import RecordBrowser from '../../components/records/RecordBrowser';
import OverflowMenu from '../../components/ui/OverflowMenu';
import StatusIndicator from '../../components/ui/StatusIndicator';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { formatDate, formatListDate } from '../../utils/dateDisplay';
import { formatNonZeroAmount } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/textFormat';

const BALANCE_COLUMN_MIN_WINDOW_WIDTH = 1130;
const BALANCE_COLUMN = {
    ...AMOUNT_COLUMN,
    title: 'Balance',
    renderCell: ({ balance }) => formatNonZeroAmount(balance),
};

const buildViews = (today) => [
    { value: 'all', label: 'All' },
    {
        value: 'draft',
        label: 'Draft',
        query: { status: ['draft'] },
        emptyHint: 'No invoice is waiting to be issued.',
    },
    {
        value: 'unpaid',
        label: 'Unpaid',
        query: { status: UNPAID_INVOICE_STATUSES },
        emptyHint: 'No invoice is unpaid.',
    },
    {
        value: 'overdue',
        label: 'Overdue',
        query: { status: UNPAID_INVOICE_STATUSES, dueTo: addCalendarDays(today, -1) },
        emptyHint: 'No invoice is overdue.',
    },
    {
        value: 'paid',
        label: 'Paid',
        query: { status: ['paid'] },
        emptyHint: 'No invoice is fully paid yet.',
    },
];

const buildColumns = (today) => [
    { title: 'Customer', renderCell: ({ customerName }) => customerName },
    { title: 'Number', width: 92, renderCell: ({ number }) => number },
    {
        title: 'Due',
        width: 104,
        sortField: 'dueDate',
        renderCell: ({ dueDate }) => formatDate(dueDate),
    },
    {
        title: 'Status',
        width: 84,
        renderCell: (invoice) => <StatusIndicator {...getInvoiceStatus(invoice, today)} />,
    },
    {
        ...AMOUNT_COLUMN,
        title: 'Total',
        sortField: 'total',
        renderCell: ({ total }) => formatAmount(total),
    },
];

const describeInvoice = ({ number, status, dueDate, settledDate }, today) => {
    if (status === 'draft' || status === 'void') {
        return number ?? 'Not issued yet';
    }
    const dateText = settledDate
        ? `paid ${formatListDate(settledDate, today)}`
        : `due ${formatListDate(dueDate, today)}`;
    return joinDetails([number, dateText]);
};

const SettlementListsMenu = () => {
    const { openRoute } = useRecordNavigation();
    const items = [
        { label: 'All payments', icon: PAYMENT_TYPE.icon, onPress: () => openRoute('Payments') },
        {
            label: 'All credit notes',
            icon: CREDIT_NOTE_TYPE.icon,
            onPress: () => openRoute('CreditNotes'),
        },
    ];
    return <OverflowMenu icon="cash-multiple" label="Payments" isLabelled items={items} />;
};

const InvoiceListScreen = () => {
    const { today } = useSession();
    const hasBalanceColumn = useWindowDimensions().width >= BALANCE_COLUMN_MIN_WINDOW_WIDTH;
    const getRowProps = (invoice) => ({
        title: invoice.customerName,
        subtitle: describeInvoice(invoice, today),
        value: formatAmount(invoice.total),
        status: getInvoiceStatus(invoice, today),
    });

    return (
        <RecordBrowser
            resourceName="invoices"
            title="Invoices"
            addLabel="New invoice"
            emptyHint="Bill a customer, and the books update themselves."
            toolbarActions={<SettlementListsMenu />}
            views={buildViews(today)}
            columns={[...buildColumns(today), ...(hasBalanceColumn ? [BALANCE_COLUMN] : [])]}
            getRowProps={getRowProps}
            DetailPane={InvoiceDetailPane}
        />
    );
};

export default InvoiceListScreen;
