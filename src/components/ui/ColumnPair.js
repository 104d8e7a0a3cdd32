// Two columns of sections: side by side on an expanded window, and otherwise stacked.
import { StyleSheet, View } from 'react-native';

import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { spacing } from '../../theme/tokens';

const ColumnPair = ({ secondColumn, children }) => {
    const { isExpanded } = useWindowSizeClass();
    const columnStyle = [styles.stack, isExpanded && styles.column];
    return (
        <View style={[styles.stack, isExpanded && styles.row]}>
            <View style={columnStyle}>{children}</View>
            {secondColumn && <View style={columnStyle}>{secondColumn}</View>}
        </View>
    );
};

const styles = StyleSheet.create({
    stack: { gap: spacing.lg },
    row: { flexDirection: 'row' },
    column: { flex: 1 },
});

export default ColumnPair;
