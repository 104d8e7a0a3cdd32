// The bar of main actions under a screen or a detail pane. Each of `actions` holds ActionButton's
// props; falsy ones are skipped. `hint` says what follows, or why an action is disabled.
import { StyleSheet, View } from 'react-native';

import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { colors, spacing } from '../../theme/tokens';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Banner from './Banner';

const FooterBar = ({ hint, errorMessage, actions }) => {
    const { isCompact } = useWindowSizeClass();
    const visibleActions = actions.filter(Boolean);
    if (visibleActions.length === 0 && !hint && !errorMessage) {
        return null;
    }
    return (
        <View style={[styles.bar, isCompact && styles.compactBar]}>
            <Banner message={errorMessage} />
            <View style={[styles.content, !isCompact && styles.wideContent]}>
                {hint && (
                    <AppText variant="secondary" style={!isCompact && styles.wideHint}>
                        {hint}
                    </AppText>
                )}
                <View style={styles.actions}>
                    {visibleActions.map((action) => (
                        <ActionButton
                            key={action.label}
                            style={isCompact && styles.compactButton}
                            {...action}
                        />
                    ))}
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        backgroundColor: colors.surface,
        borderTopColor: colors.border,
        borderTopWidth: 1,
        gap: spacing.md,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.md,
    },
    compactBar: { paddingHorizontal: spacing.lg },
    content: { gap: spacing.sm },
    wideContent: { alignItems: 'center', flexDirection: 'row', justifyContent: 'flex-end' },
    wideHint: { flex: 1 },
    actions: { flexDirection: 'row', gap: spacing.md },
    compactButton: { flexGrow: 1, flexShrink: 1 },
});

export default FooterBar;
