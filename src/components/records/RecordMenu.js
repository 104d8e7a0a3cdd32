// The Edit, History and Delete menu of a record that is shown as a row.
import { getResource } from '@firmstead/domain/resources';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useHistoryMenuItem } from '../../hooks/useTransferMenuItems';
import OverflowMenu from '../ui/OverflowMenu';

const RecordMenu = ({ resourceName, record }) => {
    const { openRecordForm } = useRecordNavigation();
    const canEdit = usePermission(`${resourceName}.update`);
    const deleteItem = useDeleteMenuItem(resourceName, record);
    const historyItem = useHistoryMenuItem(resourceName, record);
    const editItem = canEdit && {
        label: 'Edit',
        icon: 'pencil-outline',
        onPress: () => openRecordForm(resourceName, { record }),
    };
    return (
        <OverflowMenu
            label={`Actions for ${getResource(resourceName).getTitle(record)}`}
            items={[editItem, historyItem, deleteItem]}
        />
    );
};

export default RecordMenu;
