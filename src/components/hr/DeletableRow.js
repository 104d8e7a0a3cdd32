// A ListRow for a record without a screen of its own, with History and, if allowed, Delete.
import { StyleSheet, View } from 'react-native';

import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { useHistoryMenuItem } from '../../hooks/useTransferMenuItems';
import SyncBadge from '../sync/SyncBadge';
import ListRow from '../ui/ListRow';
import ToolbarButton from '../ui/ToolbarButton';

const DeletableRow = ({ resourceName, record, ...rowProps }) => {
    const deleteItem = useDeleteMenuItem(resourceName, record);
    const historyItem = useHistoryMenuItem(resourceName, record);
    return (
        <View style={styles.container}>
            <View style={styles.row}>
                <ListRow
                    hasChevron={false}
                    trailing={<SyncBadge record={record} />}
                    {...rowProps}
                />
            </View>
            <ToolbarButton {...historyItem} label={`History of ${rowProps.title}`} />
            {deleteItem && (
                <ToolbarButton
                    icon={deleteItem.icon}
                    label={`Delete ${rowProps.title}`}
                    onPress={deleteItem.onPress}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    container: { alignItems: 'center', flexDirection: 'row' },
    row: { flex: 1 },
});

export default DeletableRow;
