import { formatAmount } from '@firmstead/domain/money';
import { renderCreditNoteDocument } from '../../../documents/accounting/customerDocuments';
import { useReferencedRecord } from '../../../hooks/useRecord';
import { useSession } from '../../../hooks/useSession';
import { formatDate } from '../../../utils/dateDisplay';
import { useSharePdfAction } from '../../files/useSharePdfAction';
import RecordDetailLayout from '../../records/RecordDetailLayout';
import FooterBar from '../../ui/FooterBar';
import MetricPanel from '../../ui/MetricPanel';
import { useInvoiceParties } from '../invoices/useInvoiceParties';
import SettlementLinksSection from './SettlementLinksSection';
import { CREDIT_NOTE_TYPE } from './settlementTypes';

const CreditNoteFooter = ({ creditNote, currency }) => {
    const invoice = useInvoiceParties(useReferencedRecord('invoices', creditNote.invoiceId));
    const shareAction = useSharePdfAction(creditNote.number, () =>
        renderCreditNoteDocument(creditNote, invoice, currency),
    );
    return <FooterBar actions={[invoice && shareAction]} />;
};

const CreditNoteDetailPane = ({ record: creditNote, loadState }) => {
    const { currency } = useSession().organization;
    const isCredit = creditNote.kind === 'credit';
    const metrics = [
        { label: `Amount, ${currency}`, value: formatAmount(creditNote.amount) },
        isCredit && { label: 'Tax included', value: formatAmount(creditNote.tax) },
        { label: 'Date', value: formatDate(creditNote.date) },
    ];

    return (
        <RecordDetailLayout
            resourceName="credit-notes"
            record={creditNote}
            loadState={loadState}
            title={CREDIT_NOTE_TYPE.getLabel(creditNote)}
            subtitle={creditNote.reason}
            footer={isCredit && <CreditNoteFooter creditNote={creditNote} currency={currency} />}
        >
            <MetricPanel metrics={metrics.filter(Boolean)} />
            <SettlementLinksSection settlement={creditNote} />
        </RecordDetailLayout>
    );
};

export default CreditNoteDetailPane;
