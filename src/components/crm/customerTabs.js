// The tabs of a customer's detail pane. `value` names a list of useCustomerLists.
// `additions` are the records that the footer offers to create, with the main one last.
import { formatDate } from '../../utils/dateDisplay';
import ContactRow from './ContactRow';
import DealRow from './DealRow';
import InteractionRow from './InteractionRow';
import InvoiceRow from './InvoiceRow';
import PaymentRow from './PaymentRow';

const ROWS_BY_RESOURCE = {
    interactions: InteractionRow,
    deals: DealRow,
    invoices: InvoiceRow,
    payments: PaymentRow,
};

const NEW_DEAL = { resourceName: 'deals', label: 'New deal' };

const TimelineRow = ({ record: event }) => {
    const Row = ROWS_BY_RESOURCE[event.resourceName];
    return <Row record={event.record} />;
};

export const CUSTOMER_TABS = [
    {
        value: 'timeline',
        label: 'Timeline',
        permission: 'customers.read',
        Row: TimelineRow,
        getGroupTitle: (event) => formatDate(event.date, 'MMMM yyyy'),
        emptyHint: 'This customer’s history will appear here.',
        additions: [NEW_DEAL, { resourceName: 'interactions', label: 'Log interaction' }],
    },
    {
        value: 'contacts',
        label: 'Contacts',
        permission: 'contacts.read',
        Row: ContactRow,
        emptyHint: 'No contacts at this customer yet.',
        additions: [{ resourceName: 'contacts', label: 'Add contact' }],
    },
    {
        value: 'deals',
        label: 'Deals',
        permission: 'deals.read',
        Row: DealRow,
        emptyHint: 'No deals with this customer yet.',
        additions: [NEW_DEAL],
    },
    {
        value: 'invoices',
        label: 'Invoices',
        permission: 'invoices.read',
        Row: InvoiceRow,
        emptyHint: 'No invoices for this customer yet.',
        additions: [{ resourceName: 'invoices', label: 'New invoice' }],
    },
    {
        value: 'payments',
        label: 'Payments',
        permission: 'payments.read',
        Row: PaymentRow,
        emptyHint: 'Payments recorded on this customer’s invoices appear here.',
        additions: [],
    },
];
