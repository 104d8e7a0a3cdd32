// An attachment's name and upload state. An image opens in the viewer, and a PDF in the share sheet.
// `onRemove` receives the name.
import { StyleSheet, View } from 'react-native';

import { getAttachmentUrl } from '@firmstead/domain/attachments/attachments';
import { useOpenDialog } from '../../context/DialogContext';
import { useAttachment } from '../../hooks/useAttachment';
import { useFileExport } from '../../hooks/useFileExport';
import { panelStyle, spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/numberFormat';
import ListRow from '../ui/ListRow';
import ProgressIndicator from '../ui/ProgressIndicator';
import ToolbarButton from '../ui/ToolbarButton';
import ImageViewerDialog from './ImageViewerDialog';

const BYTES_PER_KILOBYTE = 1024;

const describeAttachment = ({ attachment, uploadStatus, progress }) => {
    if (progress !== undefined) {
        return `Uploading, ${Math.round(progress * 100)}%`;
    }
    if (uploadStatus) {
        return uploadStatus === 'failed'
            ? 'This file wasn’t accepted. Choose another.'
            : 'Kept on this device until it uploads';
    }
    return attachment
        ? `${formatNumber(Math.ceil(attachment.size / BYTES_PER_KILOBYTE))} KB`
        : 'Not loaded on this device yet';
};

const AttachedFileRow = ({ attachmentId, onRemove }) => {
    const attachmentState = useAttachment(attachmentId);
    const { shareDownload, isExporting } = useFileExport();
    const openDialog = useOpenDialog();
    const { attachment, localUri, progress } = attachmentState;
    const name = attachment?.name ?? 'Attached file';
    const url = getAttachmentUrl(attachmentId);
    const isImage = attachment?.contentType?.startsWith('image/');
    const canOpen = isImage || (attachment && !localUri);

    const shareFile = () => shareDownload({ url, name, type: attachment.contentType });
    const openViewer = () =>
        openDialog(ImageViewerDialog, { name, url, localUri, onShare: shareFile });

    return (
        <View style={styles.tile}>
            <ListRow
                icon={isImage ? 'file-image-outline' : 'file-document-outline'}
                title={name}
                subtitle={isExporting ? 'Downloading' : describeAttachment(attachmentState)}
                hasChevron={!onRemove}
                style={styles.row}
                onPress={canOpen && (isImage ? openViewer : shareFile)}
            />
            {onRemove && (
                <ToolbarButton icon="close" label="Remove file" onPress={() => onRemove(name)} />
            )}
            {progress !== undefined && (
                <ProgressIndicator label="Upload" value={progress} style={styles.progress} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    tile: { ...panelStyle, alignItems: 'center', flexDirection: 'row' },
    row: { flex: 1 },
    progress: { marginRight: spacing.lg, width: 80 },
});

export default AttachedFileRow;
