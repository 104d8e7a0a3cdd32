import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_NAME_LENGTH } from '@firmstead/domain/limits';
import { colors, fonts, MAX_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import ToolbarButton from './ToolbarButton';
import VectorIcon from './VectorIcon';

const SearchInput = ({ placeholder, value, onChangeText, style, ...inputProps }) => (
    <View style={[styles.container, style]}>
        <VectorIcon name="magnify" size={18} />
        <TextInput
            role="searchbox"
            aria-label={placeholder}
            autoCapitalize="none"
            autoCorrect={false}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            maxLength={MAX_NAME_LENGTH}
            placeholder={placeholder}
            placeholderTextColor={colors.secondaryText}
            returnKeyType="search"
            style={styles.input}
            value={value}
            onChangeText={onChangeText}
            {...inputProps}
        />
        {value !== '' && (
            <ToolbarButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
        )}
    </View>
);

const styles = StyleSheet.create({
    container: {
        alignItems: 'center',
        backgroundColor: colors.divider,
        borderRadius: radii.md,
        flexDirection: 'row',
        gap: spacing.sm,
        paddingLeft: spacing.md,
    },
    input: {
        color: colors.primaryText,
        flex: 1,
        fontFamily: fonts.regular,
        fontSize: 15,
        minHeight: sizes.touchTarget,
        minWidth: 0,
        padding: 0,
    },
});

export default SearchInput;
