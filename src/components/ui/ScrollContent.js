// A screen's padded, scrolling column. With a data hook's `loadState`, it refreshes on pull.
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { colors, spacing } from '../../theme/tokens';

const ScrollContent = ({ loadState, isNarrow, children }) => {
    const { isCompact } = useWindowSizeClass();
    return (
        <ScrollView
            contentContainerStyle={[
                styles.content,
                isCompact && styles.compact,
                isNarrow && styles.narrow,
            ]}
            keyboardShouldPersistTaps="handled"
            refreshControl={
                loadState && (
                    <RefreshControl
                        colors={[colors.accent]}
                        refreshing={loadState.isRefreshing}
                        onRefresh={loadState.refreshData}
                    />
                )
            }
        >
            {children}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: 20 },
    compact: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
    narrow: { alignSelf: 'center', maxWidth: 720, width: '100%' },
});

export default ScrollContent;
