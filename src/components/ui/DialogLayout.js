// A centred dialog, or a bottom sheet on a compact window. Each of `actions` holds ActionButton's props.
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { colors, radii, spacing } from '../../theme/tokens';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Banner from './Banner';

const DialogLayout = ({ title, message, errorMessage, actions, onDismiss, children }) => {
    const { isCompact } = useWindowSizeClass();
    const insets = useSafeAreaInsets();
    useHardwareBack(onDismiss);

    const surfaceStyle = isCompact
        ? [styles.sheet, { paddingBottom: spacing.lg + insets.bottom }]
        : styles.dialog;
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[
                styles.scrim,
                isCompact && styles.sheetScrim,
                { paddingTop: spacing.lg + insets.top },
            ]}
        >
            <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={() => onDismiss()} />
            <View role="dialog" aria-modal style={[styles.surface, surfaceStyle]}>
                {isCompact && <View style={styles.handle} />}
                <View style={styles.header}>
                    <AppText variant="title" role="heading">
                        {title}
                    </AppText>
                    {message && <AppText tone="neutral">{message}</AppText>}
                </View>
                {children}
                <Banner message={errorMessage} />
                <View style={styles.actions}>
                    {actions.filter(Boolean).map((action) => (
                        <ActionButton
                            key={action.label}
                            style={isCompact && styles.sheetButton}
                            {...action}
                        />
                    ))}
                </View>
            </View>
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    scrim: {
        alignItems: 'center',
        backgroundColor: colors.scrim,
        flex: 1,
        justifyContent: 'center',
    },
    sheetScrim: { justifyContent: 'flex-end' },
    surface: { backgroundColor: colors.surface, flexShrink: 1, gap: spacing.lg },
    dialog: { borderRadius: radii.xl, marginBottom: spacing.xl, padding: spacing.xl, width: 520 },
    sheet: {
        borderTopLeftRadius: radii.xl,
        borderTopRightRadius: radii.xl,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        width: '100%',
    },
    handle: {
        alignSelf: 'center',
        backgroundColor: colors.border,
        borderRadius: 2,
        height: 4,
        width: 36,
    },
    header: { gap: spacing.xs },
    actions: { flexDirection: 'row', gap: spacing.sm, justifyContent: 'flex-end' },
    sheetButton: { flexGrow: 1, flexShrink: 1 },
});

export default DialogLayout;
