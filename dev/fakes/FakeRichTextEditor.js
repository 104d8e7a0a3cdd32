// Replaces the WebView editor with a text input that holds the HTML.
import { StyleSheet, TextInput } from 'react-native';

import { inputStyles } from '../../src/components/ui/inputStyles';
import { colors, spacing, textStyles } from '../../src/theme/tokens';

const FakeRichTextEditor = ({ label, placeholder, initialHtml, onChangeHtml }) => (
    <TextInput
        aria-label={label}
        placeholder={placeholder}
        defaultValue={initialHtml}
        placeholderTextColor={colors.captionText}
        style={[inputStyles.box, styles.input]}
        multiline
        numberOfLines={6}
        onChangeText={onChangeHtml}
    />
);

const styles = StyleSheet.create({
    input: { ...textStyles.body, padding: spacing.md },
});

export default FakeRichTextEditor;
