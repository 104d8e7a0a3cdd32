import { paymentResource } from '@firmstead/domain/accounting/payments';
import RecordSelectField from '../../records/RecordSelectField';
import FieldRow from '../../ui/FieldRow';
import SelectInputField from '../../ui/SelectInputField';
import { useSystemAccountTitle } from '../accounts/useSystemAccountTitle';
import SettlementFormDialog from './SettlementFormDialog';

// The first method is the default, and matches the default deposit account.
const METHOD_OPTIONS = ['Cash', 'Bank transfer', 'Cheque', 'Card', 'Mobile wallet', 'Other'].map(
    (method) => ({ value: method, label: method }),
);
const CASH_ACCOUNTS = { isCash: true, archived: false };

const PaymentFormDialog = ({ invoice, onClose }) => {
    const cashAccountTitle = useSystemAccountTitle('cash');
    return (
        <SettlementFormDialog
            invoice={invoice}
            resource={paymentResource}
            initialValues={{
                amount: invoice.balance || null,
                method: METHOD_OPTIONS[0].value,
                depositAccountId: null,
            }}
            title={`Payment for ${invoice.number}`}
            submitLabel="Record payment"
            confirmation="Payment recorded"
            onClose={onClose}
        >
            <FieldRow>
                <SelectInputField name="method" label="Method" options={METHOD_OPTIONS} />
                <RecordSelectField
                    name="depositAccountId"
                    label="Paid into"
                    placeholder={cashAccountTitle}
                    resourceName="accounts"
                    query={CASH_ACCOUNTS}
                />
            </FieldRow>
        </SettlementFormDialog>
    );
};

export default PaymentFormDialog;
