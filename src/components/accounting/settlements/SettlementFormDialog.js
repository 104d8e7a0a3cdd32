// The form that a payment and a credit note share: an amount and a date, followed by `children`.
import { getLaterDate } from '@firmstead/domain/dates';
import { formatAmount } from '@firmstead/domain/money';
import { useCommand } from '../../../hooks/useCommand';
import { useSession } from '../../../hooks/useSession';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import OnlineFormDialog from '../../sync/OnlineFormDialog';
import AmountInputField from '../../ui/AmountInputField';
import DateInputField from '../../ui/DateInputField';
import FieldRow from '../../ui/FieldRow';

const SettlementFormDialog = ({
    invoice,
    resource,
    initialValues,
    confirmation,
    explanation = '',
    children,
    ...dialogProps
}) => {
    const { today } = useSession();
    const runCommand = useCommand();
    const form = useValidatedForm({
        schema: resource.createSchema,
        defaultValues: {
            invoiceId: invoice.id,
            date: getLaterDate(today, invoice.issueDate),
            ...initialValues,
        },
        onSubmit: async (body) => {
            await runCommand({
                url: `/${resource.name}`,
                body,
                targetId: invoice.id,
                resourceName: resource.name,
                confirmation,
            });
            dialogProps.onClose();
        },
    });

    const balanceText = `${invoice.customerName} owes ${formatAmount(invoice.balance)} on it.`;
    return (
        <OnlineFormDialog
            form={form}
            message={`${balanceText} ${explanation}`.trim()}
            {...dialogProps}
        >
            <FieldRow>
                <AmountInputField name="amount" label="Amount" />
                <DateInputField name="date" label="Date" />
            </FieldRow>
            {children}
        </OnlineFormDialog>
    );
};

export default SettlementFormDialog;
