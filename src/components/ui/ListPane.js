// `controls` above a list that fills the remaining height: in a panel, or when `isNarrow`, edge to edge.
import { StyleSheet, View } from 'react-native';

import { colors, panelStyle, spacing } from '../../theme/tokens';

const ListPane = ({ controls, isNarrow, children }) => (
    <View style={isNarrow ? styles.narrowPane : styles.widePane}>
        {controls && (
            <View style={isNarrow ? styles.narrowControls : styles.wideControls}>{controls}</View>
        )}
        <View style={[styles.list, !isNarrow && panelStyle]}>{children}</View>
    </View>
);

const styles = StyleSheet.create({
    narrowPane: { backgroundColor: colors.surface, flex: 1 },
    narrowControls: {
        borderBottomColor: colors.divider,
        borderBottomWidth: 1,
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    widePane: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: 20 },
    wideControls: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    list: { flex: 1 },
});

export default ListPane;
