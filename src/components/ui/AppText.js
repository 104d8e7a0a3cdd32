// All text. `variant` is a key of textStyles, and `tone` a key of toneColors.
import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALE, textStyles, toneColors } from '../../theme/tokens';

const AppText = ({ variant = 'body', tone, isNumeric, style, ...textProps }) => (
    <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
            textStyles[variant],
            tone && { color: toneColors[tone].text },
            isNumeric && styles.numeric,
            style,
        ]}
        {...textProps}
    />
);

const styles = StyleSheet.create({
    numeric: { fontVariant: ['tabular-nums'] },
});

export default AppText;
