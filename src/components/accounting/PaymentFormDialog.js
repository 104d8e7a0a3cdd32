import { paymentResource } from '@firmstead/domain/accounting/payments';
import { getLaterDate } from '@firmstead/domain/dates';
import { formatAmount } from '@firmstead/domain/money';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import RecordSelectField from '../records/RecordSelectField';
import OnlineFormDialog from '../sync/OnlineFormDialog';
import AmountInputField from '../ui/AmountInputField';
import DateInputField from '../ui/DateInputField';
import FieldRow from '../ui/FieldRow';
import SelectInputField from '../ui/SelectInputField';

const METHOD_OPTIONS = ['Bank transfer', 'Cash', 'Cheque', 'Card', 'Mobile wallet', 'Other'].map(
    (method) => ({ value: method, label: method }),
);
const CASH_ACCOUNTS = { isCash: true, archived: false };

const PaymentFormDialog = ({ invoice, onClose }) => {
    const { today } = useSession();
    const runCommand = useCommand();
    const form = useValidatedForm({
        schema: paymentResource.createSchema,
        defaultValues: {
            invoiceId: invoice.id,
            amount: invoice.balance || null,
            date: getLaterDate(today, invoice.issueDate),
            method: METHOD_OPTIONS[0].value,
            depositAccountId: null,
        },
        onSubmit: async (body) => {
            await runCommand({
                url: '/payments',
                body,
                targetId: invoice.id,
                resourceName: 'payments',
                confirmation: 'Payment recorded',
            });
            onClose();
        },
    });

    return (
        <OnlineFormDialog
            form={form}
            title={`Payment for ${invoice.number}`}
            message={`${invoice.customerName} owes ${formatAmount(invoice.balance)}.`}
            submitLabel="Record payment"
            onClose={onClose}
        >
            <FieldRow>
                <AmountInputField name="amount" label="Amount" />
                <DateInputField name="date" label="Date" />
            </FieldRow>
            <FieldRow>
                <SelectInputField name="method" label="Method" options={METHOD_OPTIONS} />
                <RecordSelectField
                    name="depositAccountId"
                    label="Paid into"
                    placeholder="Cash"
                    resourceName="accounts"
                    query={CASH_ACCOUNTS}
                />
            </FieldRow>
        </OnlineFormDialog>
    );
};

export default PaymentFormDialog;
