// The buttons of a record's header: Edit if there is an `onEdit`, and a menu with its History.
import { useHistoryMenuItem } from '../../hooks/useTransferMenuItems';
import OverflowMenu from '../ui/OverflowMenu';
import ToolbarButton from '../ui/ToolbarButton';

const RecordActions = ({ resourceName, record, onEdit, menuItems = [] }) => {
    const historyItem = useHistoryMenuItem(resourceName, record);
    return (
        <>
            {onEdit && <ToolbarButton icon="pencil-outline" label="Edit" onPress={onEdit} />}
            <OverflowMenu items={[historyItem, ...menuItems]} />
        </>
    );
};

export default RecordActions;
