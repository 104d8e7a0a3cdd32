// A record's one attachment, and the sources from which to add or replace it.
// `onChange` receives the new attachment's id or null. Without it, the tile is read-only.
import { Pressable, StyleSheet, View } from 'react-native';

import {
    ATTACHMENT_TYPES_LABEL,
    MAX_ATTACHMENT_MEGABYTES,
} from '@firmstead/domain/attachments/attachments';
import { useAttachmentUpload } from '../../hooks/useAttachment';
import { useConfirmation } from '../../hooks/useConfirmation';
import { colors, radii, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import FieldLayout from '../ui/FieldLayout';
import VectorIcon from '../ui/VectorIcon';
import AttachedFileRow from './AttachedFileRow';

const LIMITS_HINT = `${ATTACHMENT_TYPES_LABEL}, up to ${MAX_ATTACHMENT_MEGABYTES} MB.`;

const SOURCES = [
    {
        label: 'Choose file',
        icon: 'paperclip',
        openPicker: ({ documentPicker }) => documentPicker.pickDocument('attachment'),
    },
    { label: 'Take photo', icon: 'camera-outline', openPicker: ({ camera }) => camera.takePhoto() },
    {
        label: 'Choose photo',
        icon: 'image-outline',
        openPicker: ({ camera }) => camera.pickPhoto(),
    },
];

const AttachmentTile = ({
    label,
    ownerResource,
    attachmentId,
    errorMessage,
    onChange,
    onFailure,
}) => {
    const upload = useAttachmentUpload({ ownerResource, onChange, onFailure });
    const confirmAction = useConfirmation();

    const confirmRemoval = (fileName) =>
        confirmAction({
            title: `Remove this ${label.toLowerCase()}?`,
            message: `“${fileName}” will be deleted for everyone.`,
            confirmLabel: 'Remove',
            isDestructive: true,
            onConfirm: upload.removeFile,
        });

    const renderSource = (source) => (
        <Pressable
            key={source.label}
            role="button"
            aria-label={source.label}
            disabled={upload.isBusy}
            style={({ pressed }) => [styles.source, (pressed || upload.isBusy) && styles.dimmed]}
            onPress={() => upload.attachFile(source.openPicker)}
        >
            <VectorIcon name={source.icon} size={22} color={colors.accent} />
            <AppText variant="status" tone="accent" style={styles.sourceLabel}>
                {source.label}
            </AppText>
        </Pressable>
    );

    return (
        <FieldLayout
            label={label}
            hint={
                onChange && (attachmentId ? `A new file replaces it. ${LIMITS_HINT}` : LIMITS_HINT)
            }
            errorMessage={upload.errorMessage ?? errorMessage}
        >
            {attachmentId && (
                <AttachedFileRow
                    attachmentId={attachmentId}
                    onRemove={onChange && !upload.isBusy && confirmRemoval}
                />
            )}
            {onChange && <View style={styles.sources}>{SOURCES.map(renderSource)}</View>}
            {!attachmentId && !onChange && <AppText tone="neutral">Nothing is attached.</AppText>}
        </FieldLayout>
    );
};

const styles = StyleSheet.create({
    sources: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 2 },
    source: {
        alignItems: 'center',
        backgroundColor: colors.mutedSurface,
        borderColor: colors.faintIcon,
        borderRadius: radii.md,
        borderStyle: 'dashed',
        borderWidth: 1,
        flex: 1,
        gap: spacing.xs,
        justifyContent: 'center',
        minHeight: 68,
        padding: spacing.xs,
    },
    sourceLabel: { textAlign: 'center' },
    dimmed: { opacity: 0.5 },
});

export default AttachmentTile;
