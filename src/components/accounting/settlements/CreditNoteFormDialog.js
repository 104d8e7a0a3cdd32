// Credits part of `invoice`, or with `kind` 'write_off', writes it off as a bad debt.
import { creditNoteResource } from '@firmstead/domain/accounting/creditNotes';
import TextInputField from '../../ui/TextInputField';
import SettlementFormDialog from './SettlementFormDialog';

const getDialogProps = (invoice, kind) =>
    kind === 'write_off'
        ? {
              title: `Write off ${invoice.number}?`,
              explanation: 'The amount becomes a bad debt expense. This can’t be undone.',
              submitLabel: 'Write off',
              confirmation: 'Amount written off',
              isDestructive: true,
              initialValues: { kind, amount: invoice.balance, reason: '' },
          }
        : {
              title: `Credit note for ${invoice.number}`,
              explanation: 'Enter the amount including tax. This can’t be undone.',
              submitLabel: 'Issue credit note',
              confirmation: 'Credit note issued',
              initialValues: { kind, amount: null, reason: '' },
          };

const CreditNoteFormDialog = ({ invoice, kind = 'credit', onClose }) => (
    <SettlementFormDialog
        invoice={invoice}
        resource={creditNoteResource}
        onClose={onClose}
        {...getDialogProps(invoice, kind)}
    >
        <TextInputField name="reason" label="Reason" />
    </SettlementFormDialog>
);

export default CreditNoteFormDialog;
