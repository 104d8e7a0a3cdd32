// A toolbar menu that shares a table as CSV or PDF. `buildTable()` returns or resolves to the table
// that documents/tableDocument.js describes.
import { useFileExport } from '../../hooks/useFileExport';
import OverflowMenu from '../ui/OverflowMenu';

const ExportMenu = ({ buildTable, disabledReason }) => {
    const { shareTableAsCsv, shareTableAsPdf, isExporting } = useFileExport();
    const items = [
        {
            label: 'Share as PDF',
            icon: 'file-pdf-box',
            disabledReason,
            onPress: () => shareTableAsPdf(buildTable),
        },
        {
            label: 'Share as CSV',
            icon: 'file-delimited-outline',
            disabledReason,
            onPress: () => shareTableAsCsv(buildTable),
        },
    ];
    return (
        <OverflowMenu
            icon="export-variant"
            label="Export"
            isLabelled
            isBusy={isExporting}
            items={items}
        />
    );
};

export default ExportMenu;
