import { useOpenDialog } from '../../../context/DialogContext';
import { useDeleteMenuItem } from '../../../hooks/useDeleteMenuItem';
import { usePermission } from '../../../hooks/usePermission';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import ReversalDialog from '../ReversalDialog';
import CreditNoteFormDialog from '../settlements/CreditNoteFormDialog';

/** Returns the OverflowMenu items of `invoice` that its status and the member's role allow. */
export const useInvoiceMenuItems = (invoice, onDeleted) => {
    const { openRoute } = useRecordNavigation();
    const openDialog = useOpenDialog();
    const canPost = usePermission('invoices.post');
    const deleteItem = useDeleteMenuItem('invoices', invoice, onDeleted);
    if (invoice.status === 'draft') {
        return [deleteItem];
    }

    const statementItem = {
        label: 'Customer statement',
        icon: 'text-box-outline',
        onPress: () => openRoute('CustomerStatement', { customerId: invoice.customerId }),
    };
    if (!canPost || invoice.status === 'void') {
        return [statementItem];
    }

    const buildCreditItem = (kind, label, icon) => ({
        label,
        icon,
        disabledReason: invoice.balance === 0 && 'Nothing is owed',
        onPress: () => openDialog(CreditNoteFormDialog, { invoice, kind }),
    });
    const voidItem = {
        label: 'Void invoice',
        icon: 'cancel',
        isDestructive: true,
        disabledReason: invoice.balance !== invoice.total && 'It has payments or credits',
        onPress: () =>
            openDialog(ReversalDialog, {
                title: `Void ${invoice.number}?`,
                message: `${invoice.customerName} will no longer owe it. It keeps its number, and its entry is reversed.`,
                submitLabel: 'Void invoice',
                originalDate: invoice.issueDate,
                command: {
                    url: `/invoices/${invoice.id}/void`,
                    resourceName: 'invoices',
                    confirmation: 'Invoice voided',
                },
            }),
    };
    return [
        statementItem,
        buildCreditItem('credit', 'Add credit note', 'file-undo-outline'),
        buildCreditItem('write_off', 'Write off', 'cash-remove'),
        voidItem,
    ];
};
