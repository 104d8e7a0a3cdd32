// The invoices of `deal`, from their `list`. It renders nothing for a deal that has none.
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';
import { hasAnyInvoice } from './dealDisplay';
import InvoiceRow from './InvoiceRow';

const DealInvoicesSection = ({ title, deal, list, onOpen }) =>
    hasAnyInvoice(deal, list.records) && (
        <ListSection title={title}>
            {list.records.map((invoice) => (
                <InvoiceRow
                    key={invoice.id}
                    record={invoice}
                    onPress={onOpen && (() => onOpen(invoice))}
                />
            ))}
            {list.records.length === 0 && <LoadBoundary loadState={list} />}
        </ListSection>
    );

export default DealInvoicesSection;
