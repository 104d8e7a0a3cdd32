// A list's Import and Export menu. An export holds every record that matches `query`.
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useExportMenuItems, useImportMenuItem } from '../../hooks/useTransferMenuItems';
import { colors, sizes } from '../../theme/tokens';
import OverflowMenu from '../ui/OverflowMenu';

// Tables without a list of their own, under the list that offers them. They export whole.
const RELATED_TABLE_NAMES = {
    customers: ['interactions'],
    goals: ['strategies'],
    invoices: ['invoice-lines'],
    'leave-requests': ['leave-adjustments'],
    'leave-types': ['holidays'],
};

const TransferMenu = ({ resourceName, query }) => {
    const importItem = useImportMenuItem(resourceName);
    const { buildExportItem, isExporting } = useExportMenuItems();
    if (isExporting) {
        return (
            <ActivityIndicator
                aria-label="Preparing the file"
                color={colors.accent}
                style={styles.indicator}
            />
        );
    }
    const items = [
        importItem,
        buildExportItem(resourceName, query),
        ...(RELATED_TABLE_NAMES[resourceName] ?? []).map((tableName) => buildExportItem(tableName)),
    ];
    return importItem ? (
        <OverflowMenu icon="swap-vertical" label="Import or export" items={items} />
    ) : (
        <OverflowMenu icon="export-variant" label="Export" items={items} />
    );
};

const styles = StyleSheet.create({
    indicator: { width: sizes.touchTarget },
});

export default TransferMenu;
