// A list's Import and Export buttons, which share one menu on a compact window.
// An export holds every record that matches `query`.
import { useExportMenuItems, useImportMenuItem } from '../../hooks/useTransferMenuItems';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import OverflowMenu from '../ui/OverflowMenu';
import ToolbarAction from '../ui/ToolbarAction';

// Tables without a list of their own, under the list that offers them. They export whole.
const RELATED_TABLE_NAMES = {
    customers: ['interactions'],
    goals: ['strategies'],
    invoices: ['invoice-lines'],
    'leave-requests': ['leave-adjustments'],
    'leave-types': ['holidays'],
};

const TransferMenu = ({ resourceName, query }) => {
    const { isCompact } = useWindowSizeClass();
    const importItem = useImportMenuItem(resourceName);
    const { buildExportItem, isExporting } = useExportMenuItems();
    const exportItems = [
        buildExportItem(resourceName, query),
        ...(RELATED_TABLE_NAMES[resourceName] ?? []).map((tableName) => buildExportItem(tableName)),
    ];
    const menuProps =
        isCompact && importItem
            ? { label: 'Import or export', items: [importItem, ...exportItems] }
            : { label: 'Export', icon: 'export-variant', isLabelled: true, items: exportItems };

    return (
        <>
            {!isCompact && importItem && <ToolbarAction {...importItem} label="Import" />}
            <OverflowMenu isBusy={isExporting} {...menuProps} />
        </>
    );
};

export default TransferMenu;
