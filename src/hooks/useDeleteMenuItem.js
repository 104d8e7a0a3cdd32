import { getResource } from '@firmstead/domain/resources';
import { showWriteConfirmation } from '../utils/confirmations';
import { useConfirmation } from './useConfirmation';
import { usePermission } from './usePermission';
import { useRecordWrites } from './useRecordWrites';

/** Returns the menu item that asks and then deletes `record`, or false if the role may not. */
export const useDeleteMenuItem = (resourceName, record, onDeleted) => {
    const { label, getTitle } = getResource(resourceName);
    const canDelete = usePermission(`${resourceName}.delete`);
    const { deleteRecord } = useRecordWrites(resourceName);
    const confirmAction = useConfirmation();

    const confirmDeletion = () =>
        confirmAction({
            title: `Delete this ${label.toLowerCase()}?`,
            message: `“${getTitle(record) ?? label}” will be deleted for everyone.`,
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
            onPress: confirmDeletion,
        }
    );
};
