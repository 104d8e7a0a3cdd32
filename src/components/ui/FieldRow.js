// Fields side by side, which wrap when there is less than `minFieldWidth` for each, at 100% text.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { spacing } from '../../theme/tokens';

const FieldRow = ({ minFieldWidth = 150, flexWeights = [], children }) => {
    const flexBasis = minFieldWidth * useFontScale();
    return (
        <View style={styles.row}>
            {Children.toArray(children).map((child, index) => (
                <View
                    key={child.key}
                    style={[styles.field, { flexBasis, flexGrow: flexWeights[index] ?? 1 }]}
                >
                    {child}
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
    field: { flexShrink: 1 },
});

export default FieldRow;
