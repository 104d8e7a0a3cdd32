// Asks for an account's yearly amount, and passes its 12 shares to `onSpread`.
import * as z from 'zod';

import { spreadYearlyAmount } from '@firmstead/domain/accounting/budgets';
import { amountSchema } from '@firmstead/domain/fields';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import AmountInputField from '../../ui/AmountInputField';
import FormDialog from '../../ui/FormDialog';

const FORM_SCHEMA = z.object({ yearlyAmount: amountSchema });

const BudgetSpreadDialog = ({ account, yearlyAmount, onSpread, onClose }) => {
    const form = useValidatedForm({
        schema: FORM_SCHEMA,
        defaultValues: { yearlyAmount },
        onSubmit: (values) => {
            onSpread(spreadYearlyAmount(values.yearlyAmount));
            onClose();
        },
    });

    return (
        <FormDialog
            form={form}
            title={account.name}
            message="The amount is spread evenly over the 12 months."
            submitLabel="Spread"
            onClose={onClose}
        >
            <AmountInputField
                name="yearlyAmount"
                label="Yearly amount"
                isSigned
                autoFocus
                returnKeyType="done"
                onSubmitEditing={() => form.submitForm()}
            />
        </FormDialog>
    );
};

export default BudgetSpreadDialog;
