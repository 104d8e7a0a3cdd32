import { getResource } from '@firmstead/domain/resources';
import { showWriteConfirmation } from '../utils/confirmations';
import { useConfirmation } from './useConfirmation';
import { usePermission } from './usePermission';
import { useRecordWrites } from './useRecordWrites';

/**
 * Returns the menu item that asks and then deletes `record`, or false if the role may not.
 * `dependentsLabel` names the records that are deleted with it, such as 'contacts'.
 * `message` replaces the confirmation's whole text.
 */
export const useDeleteMenuItem = (
    resourceName,
    record,
    onDeleted,
    { disabledReason, dependentsLabel, message } = {},
) => {
    const { label, getTitle } = getResource(resourceName);
    const canDelete = usePermission(`${resourceName}.delete`);
    const { deleteRecord } = useRecordWrites(resourceName);
    const confirmAction = useConfirmation();

    const dependentsText = dependentsLabel ? ` and its ${dependentsLabel}` : '';
    const confirmDeletion = () =>
        confirmAction({
            title: `Delete this ${label.toLowerCase()}?`,
            message:
                message ??
                `“${getTitle(record) ?? label}”${dependentsText} will be deleted for everyone.`,
            confirmLabel: 'Delete',
            isDestructive: true,
            onConfirm: async () => {
                showWriteConfirmation(`${label} deleted`, await deleteRecord(record));
                onDeleted?.();
            },
        });
    return (
        canDelete && {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            disabledReason,
            onPress: confirmDeletion,
        }
    );
};
