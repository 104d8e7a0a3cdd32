// Renders a note's HTML as native text. `variant` is AppText's.
import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { parseRichText } from '@firmstead/domain/rich-text/parseRichText';
import { fonts, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';

const renderSpan = ({ text, isBold, isItalic, isUnderlined }, index) => (
    <Text
        key={index}
        style={[
            isBold && styles.bold,
            isItalic && styles.italic,
            isBold && isItalic && styles.boldItalic,
            isUnderlined && styles.underlined,
        ]}
    >
        {text}
    </Text>
);

const getIndentStyle = (listDepth) => ({ paddingLeft: Math.max(listDepth - 1, 0) * spacing.lg });

const RichText = ({ html, variant }) => {
    const blocks = useMemo(() => parseRichText(html), [html]);
    return (
        <View style={styles.blocks}>
            {blocks.map(({ listDepth, marker, spans }, index) => (
                <View key={index} style={[styles.block, getIndentStyle(listDepth)]}>
                    {marker && (
                        <AppText variant={variant} isNumeric style={styles.marker}>
                            {marker}
                        </AppText>
                    )}
                    <AppText variant={variant} style={styles.text}>
                        {spans.map(renderSpan)}
                    </AppText>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    blocks: { gap: spacing.xs },
    block: { flexDirection: 'row', gap: spacing.xs },
    marker: { minWidth: spacing.lg },
    text: { flex: 1 },
    bold: { fontFamily: fonts.semibold },
    // The bundled Inter has no italic face, and iOS does not synthesize one.
    italic: { fontFamily: 'System', fontStyle: 'italic' },
    boldItalic: { fontWeight: '600' },
    underlined: { textDecorationLine: 'underline' },
});

export default RichText;
