import { buildInvoiceParties } from '@firmstead/domain/accounting/invoices';
import { useReferencedRecord } from '../../../hooks/useRecord';
import { useSession } from '../../../hooks/useSession';

/** Returns `invoice` with its seller and buyer fields. Before issue, they are the current ones. */
export const useInvoiceParties = (invoice) => {
    const { organization } = useSession();
    const lacksParties = Boolean(invoice) && !invoice.sellerName;
    const customer = useReferencedRecord('customers', lacksParties ? invoice.customerId : null);
    if (!lacksParties) {
        return invoice;
    }
    return {
        ...invoice,
        ...buildInvoiceParties(organization, customer ?? { name: invoice.customerName }),
    };
};
