// A cell of a FrozenColumnRow: `text` over an optional `caption`. Other props go to AppText.
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import RowContainer from './RowContainer';

const GridCell = ({ text, caption, label, indent = 0, isNumeric, onPress, ...textProps }) => (
    <RowContainer
        label={label}
        style={[styles.cell, !isNumeric && { paddingLeft: spacing.md + indent }]}
        onPress={onPress}
    >
        <View style={[styles.content, isNumeric && styles.numeric]}>
            <AppText
                isNumeric={isNumeric}
                adjustsFontSizeToFit={isNumeric}
                numberOfLines={isNumeric ? 1 : 3}
                {...textProps}
            >
                {text}
            </AppText>
            {caption && (
                <AppText
                    variant="status"
                    tone={onPress && 'accent'}
                    isNumeric
                    adjustsFontSizeToFit
                    numberOfLines={1}
                >
                    {caption}
                </AppText>
            )}
        </View>
    </RowContainer>
);

const styles = StyleSheet.create({
    cell: { flexGrow: 1, minHeight: sizes.touchTarget, paddingLeft: 0, paddingRight: spacing.md },
    content: { flex: 1 },
    numeric: { alignItems: 'flex-end' },
});

export default GridCell;
