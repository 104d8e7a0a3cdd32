// A toolbar menu that shares a table as CSV or PDF. `buildTable()` returns the table that
// documents/tableDocument.js describes.
import { convertTableToCsvRows, renderTableDocument } from '../../documents/tableDocument';
import { useFileExport } from '../../hooks/useFileExport';
import { useSession } from '../../hooks/useSession';
import OverflowMenu from '../ui/OverflowMenu';

const getFileTitle = ({ title, subtitle }) => [title, subtitle].filter(Boolean).join(', ');

const ExportMenu = ({ buildTable, disabledReason }) => {
    const { organization } = useSession();
    const { shareCsv, sharePdf, isExporting } = useFileExport();

    const shareTableAsCsv = () => {
        const table = buildTable();
        shareCsv({ title: getFileTitle(table), rows: convertTableToCsvRows(table) });
    };
    const shareTableAsPdf = () => {
        const table = buildTable();
        sharePdf({ title: getFileTitle(table), html: renderTableDocument(table, organization) });
    };

    const items = [
        { label: 'Share as PDF', icon: 'file-pdf-box', onPress: shareTableAsPdf },
        { label: 'Share as CSV', icon: 'file-delimited-outline', onPress: shareTableAsCsv },
    ].map((item) => ({
        ...item,
        disabledReason: isExporting ? 'Preparing the file' : disabledReason,
    }));
    return <OverflowMenu icon="export-variant" label="Export" items={items} />;
};

export default ExportMenu;
