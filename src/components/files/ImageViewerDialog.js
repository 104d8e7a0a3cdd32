// Shows an attached image over the whole window: from `localUri` until it uploads, then from `url`.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useDownloadedFile } from '../../hooks/useDownloadedFile';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { colors, sizes, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import LoadBoundary from '../ui/LoadBoundary';
import ToolbarButton from '../ui/ToolbarButton';
import ZoomableImage from './ZoomableImage';

const MAX_ZOOM = 4;

const DownloadedImage = ({ url, label, zoom }) => {
    const { uri, ...loadState } = useDownloadedFile({ url, name: label });
    return (
        <LoadBoundary loadState={loadState}>
            <ZoomableImage uri={uri} label={label} zoom={zoom} />
        </LoadBoundary>
    );
};

const ImageViewerDialog = ({ name, url, localUri, onShare, onClose }) => {
    const [zoom, setZoom] = useState(1);
    useHardwareBack(onClose);

    return (
        <SafeAreaView role="dialog" aria-modal style={styles.viewer}>
            <View style={styles.toolbar}>
                <ToolbarButton icon="close" label="Close" onPress={onClose} />
                <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
                    {name}
                </AppText>
                <ToolbarButton
                    icon="magnify-minus-outline"
                    label="Zoom out"
                    isDisabled={zoom === 1}
                    onPress={() => setZoom(zoom - 1)}
                />
                <ToolbarButton
                    icon="magnify-plus-outline"
                    label="Zoom in"
                    isDisabled={zoom === MAX_ZOOM}
                    onPress={() => setZoom(zoom + 1)}
                />
                {!localUri && (
                    <ToolbarButton icon="export-variant" label="Share" onPress={onShare} />
                )}
            </View>
            {localUri ? (
                <ZoomableImage uri={localUri} label={name} zoom={zoom} />
            ) : (
                <DownloadedImage url={url} label={name} zoom={zoom} />
            )}
        </SafeAreaView>
    );
};

const styles = StyleSheet.create({
    viewer: { backgroundColor: colors.background, flex: 1 },
    toolbar: {
        alignItems: 'center',
        flexDirection: 'row',
        gap: spacing.xs,
        minHeight: sizes.toolbar,
        paddingHorizontal: spacing.sm,
    },
    title: { flex: 1 },
});

export default ImageViewerDialog;
