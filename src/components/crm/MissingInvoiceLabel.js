import { useStoredRecords } from '../../hooks/useRecordList';
import AppText from '../ui/AppText';
import { isDealInvoiced } from './dealDisplay';

const MissingInvoiceLabel = ({ deal }) => {
    const invoices = useStoredRecords('invoices', { dealId: deal.id });
    return (
        !isDealInvoiced(deal, invoices) && (
            <AppText variant="caption" tone="warning">
                No invoice yet
            </AppText>
        )
    );
};

export default MissingInvoiceLabel;
