import { useDispatch } from 'react-redux';

import ExportFailureDialog from '../components/files/ExportFailureDialog';
import { useDevice } from '../context/DeviceContext';
import { useOpenDialog } from '../context/DialogContext';
import { exportCsv, exportPdf } from '../services/export.service';
import { RequestError } from '../services/RequestError';
import { downloadFile } from '../store/requests.thunks';
import { describeRequestError } from '../utils/errorMessages';
import { useSession } from './useSession';
import { useSingleFlight } from './useSingleFlight';

/**
 * Opens the share sheet for one file at a time, and shows any failure in a dialog. Returns
 * `isExporting`, `shareCsv({ title, rows })`, `sharePdf({ title, html })` and
 * `shareDownload({ url, name, type })`. `title` becomes the file's name.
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

    return {
        isExporting,
        shareCsv: (csv) => runExport(() => exportCsv(device, csv)),
        sharePdf: (pdf) =>
            runExport(() => exportPdf(device, { ...pdf, country: organization.country })),
        shareDownload: ({ url, name, type }) =>
            runExport(async () => {
                const uri = await dispatch(downloadFile({ url, name }));
                await device.share.shareFile({ uri, name, type });
            }),
    };
};
