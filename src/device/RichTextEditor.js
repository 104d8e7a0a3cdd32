// Edits HTML in a WebView. It has a fixed height and scrolls by itself, so that the caret stays
// visible inside a dialog's ScrollView. Metro's inline requires load the library on first render,
// provided that nothing at module level refers to it.
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RichEditor } from 'react-native-pell-rich-editor';

import { inputStyles } from '../components/ui/inputStyles';
import ToolbarButton from '../components/ui/ToolbarButton';
import { colors, spacing, textStyles } from '../theme/tokens';

// `action` is a value of the library's `actions`.
const FORMATS = [
    { action: 'bold', label: 'Bold', icon: 'format-bold' },
    { action: 'italic', label: 'Italic', icon: 'format-italic' },
    { action: 'underline', label: 'Underline', icon: 'format-underline' },
    { action: 'unorderedList', label: 'Bulleted list', icon: 'format-list-bulleted' },
    { action: 'orderedList', label: 'Numbered list', icon: 'format-list-numbered' },
];

const EDITOR_STYLE = {
    backgroundColor: colors.surface,
    color: colors.primaryText,
    caretColor: colors.accent,
    placeholderColor: colors.captionText,
    contentCSSText: `font: ${textStyles.body.fontSize}px/1.4 system-ui; padding: ${spacing.md}px;`,
    cssText: `p, ul, ol { margin: 0 0 ${spacing.sm}px; }`,
};

// An emptied editor still holds markup such as <p><br></p>.
const isBlankHtml = (html) => html.replace(/<[^>]*>|&nbsp;/g, '').trim() === '';

const RichTextEditor = ({ label, placeholder, initialHtml, onChangeHtml }) => {
    const editorRef = useRef(null);
    const [activeActions, setActiveActions] = useState([]);
    useEffect(() => {
        editorRef.current.registerToolbar(setActiveActions);
    }, []);

    const toggleFormat = (action) => {
        editorRef.current.focusContentEditor();
        editorRef.current.sendAction(action, 'result');
    };

    return (
        <View style={[inputStyles.box, styles.box]}>
            <View role="toolbar" style={styles.toolbar}>
                {FORMATS.map((format) => (
                    <ToolbarButton
                        key={format.action}
                        icon={format.icon}
                        label={format.label}
                        isSelected={activeActions.includes(format.action)}
                        onPress={() => toggleFormat(format.action)}
                    />
                ))}
            </View>
            <View style={styles.editor}>
                <RichEditor
                    ref={editorRef}
                    accessibilityLabel={label}
                    placeholder={placeholder}
                    initialContentHTML={initialHtml}
                    editorStyle={EDITOR_STYLE}
                    defaultParagraphSeparator="p"
                    autoCapitalize="sentences"
                    autoCorrect
                    pasteAsPlainText
                    useContainer={false}
                    onChange={(html) => onChangeHtml(isBlankHtml(html) ? '' : html)}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    box: { alignItems: 'stretch', flexDirection: 'column', overflow: 'hidden' },
    toolbar: {
        backgroundColor: colors.mutedSurface,
        borderBottomColor: colors.divider,
        borderBottomWidth: 1,
        flexDirection: 'row',
    },
    editor: { height: 160 },
});

export default RichTextEditor;
