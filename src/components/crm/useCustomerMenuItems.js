import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { showWriteConfirmation } from '../../utils/confirmations';

export const useCustomerMenuItems = (customer, { hasHistory, onDeleted }) => {
    const { openRoute } = useRecordNavigation();
    const { updateRecord } = useRecordWrites('customers');
    const confirmAction = useConfirmation();
    const canEdit = usePermission('customers.update');
    const deleteItem = useDeleteMenuItem('customers', customer, onDeleted, {
        disabledReason: hasHistory && 'It has history, so it can only be archived',
        dependentsLabel: 'contacts',
    });
    const archiveLabel = customer.archived ? 'Restore' : 'Archive';

    const confirmArchiveChange = () =>
        confirmAction({
            title: `${archiveLabel} ${customer.name}?`,
            message: customer.archived
                ? 'It will be offered for new deals and invoices again.'
                : 'Its history and balance stay, but it won’t be offered for new deals and invoices.',
            confirmLabel: archiveLabel,
            onConfirm: async () => {
                const result = await updateRecord(customer, { archived: !customer.archived });
                showWriteConfirmation(
                    customer.archived ? 'Customer restored' : 'Customer archived',
                    result,
                );
            },
        });

    return [
        {
            label: 'Statement',
            icon: 'file-document-multiple-outline',
            onPress: () => openRoute('CustomerStatement', { customerId: customer.id }),
        },
        canEdit && { label: archiveLabel, icon: 'archive-outline', onPress: confirmArchiveChange },
        deleteItem,
    ];
};
