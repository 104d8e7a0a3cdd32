import { useDispatch } from 'react-redux';

import ExportFailureDialog from '../components/files/ExportFailureDialog';
import { useDevice } from '../context/DeviceContext';
import { useOpenDialog } from '../context/DialogContext';
import { convertTableToCsvRows, renderTableDocument } from '../documents/tableDocument';
import { exportCsv, exportPdf } from '../services/export.service';
import { RequestError } from '../services/RequestError';
import { downloadFile } from '../store/requests.thunks';
import { describeRequestError } from '../utils/errorMessages';
import { useSession } from './useSession';
import { useSingleFlight } from './useSingleFlight';

const getFileTitle = ({ title, subtitle }) => [title, subtitle].filter(Boolean).join(', ');

/**
 * Opens the share sheet for one file at a time, and shows any failure in a dialog. Returns
 * `isExporting`, `shareCsv({ title, rows })`, `sharePdf({ title, html })` and
 * `shareDownload({ url, name, type })`. `title` becomes the file's name.
 * `shareTableAsCsv` and `shareTableAsPdf` take a function that returns or resolves to a table.
 */
export const useFileExport = () => {
    const device = useDevice();
    const dispatch = useDispatch();
    const openDialog = useOpenDialog();
    const { organization } = useSession();
    const [runTask, isExporting] = useSingleFlight();

    const showFailure = (error) => {
        if (error instanceof RequestError) {
            openDialog(ExportFailureDialog, { message: describeRequestError(error) });
            return;
        }
        device.crashReporter.captureError(error);
        openDialog(ExportFailureDialog, {
            message: 'Check that this device has free space, then try again.',
        });
    };
    const runExport = (shareFile) => runTask(() => shareFile().catch(showFailure));
    const exportLocalizedPdf = (pdf) =>
        exportPdf(device, { ...pdf, country: organization.country });

    return {
        isExporting,
        shareCsv: (csv) => runExport(() => exportCsv(device, csv)),
        sharePdf: (pdf) => runExport(() => exportLocalizedPdf(pdf)),
        shareTableAsCsv: (buildTable) =>
            runExport(async () => {
                const table = await buildTable();
                const rows = convertTableToCsvRows(table);
                await exportCsv(device, { title: getFileTitle(table), rows });
            }),
        shareTableAsPdf: (buildTable) =>
            runExport(async () => {
                const table = await buildTable();
                const html = renderTableDocument(table, organization);
                await exportLocalizedPdf({ title: getFileTitle(table), html });
            }),
        shareDownload: ({ url, name, type }) =>
            runExport(async () => {
                const uri = await dispatch(downloadFile({ url, name }));
                await device.share.shareFile({ uri, name, type });
            }),
    };
};
