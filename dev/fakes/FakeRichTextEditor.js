// Replaces the WebView editor with a text input that holds the HTML.
import { TextInput } from 'react-native';

const FakeRichTextEditor = ({ label, placeholder, initialHtml, onChangeHtml }) => (
    <TextInput
        aria-label={label}
        placeholder={placeholder}
        defaultValue={initialHtml}
        multiline
        numberOfLines={6}
        onChangeText={onChangeHtml}
    />
);

export default FakeRichTextEditor;
