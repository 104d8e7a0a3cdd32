// Runs the real editor library. Only its WebView is mocked, and exchanges the page's messages.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { actions } from 'react-native-pell-rich-editor';

import RichTextEditor from './RichTextEditor';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
    const { useImperativeHandle } = require('react');
    const { View } = require('react-native');
    const WebView = ({ ref, ...props }) => {
        useImperativeHandle(ref, () => ({
            postMessage: (json) => mockPostMessage(JSON.parse(json)),
        }));
        return <View {...props} />;
    };
    return { WebView };
});

const renderEditor = (props) => render(<RichTextEditor label="Notes" {...props} />);

const emitPageMessage = (type, data) =>
    fireEvent(screen.getByLabelText('Notes'), 'message', {
        nativeEvent: { data: JSON.stringify({ type, data }) },
    });

afterEach(() => mockPostMessage.mockClear());

test('sends the initial HTML to the page once it has loaded', () => {
    renderEditor({ initialHtml: '<p>Call back</p>' });

    fireEvent(screen.getByLabelText('Notes'), 'load');

    expect(mockPostMessage).toHaveBeenCalledWith({
        type: 'content',
        name: 'setHtml',
        data: '<p>Call back</p>',
    });
});

test.each([
    ['<p><b>Call</b> back</p>', '<p><b>Call</b> back</p>'],
    ['<p>&nbsp;<br></p>', ''],
])('reports the content %j as %j', (html, expectedHtml) => {
    const onChangeHtml = jest.fn();
    renderEditor({ onChangeHtml });

    emitPageMessage('CONTENT_CHANGE', html);

    expect(onChangeHtml).toHaveBeenCalledWith(expectedHtml);
});

test.each([
    ['Bold', actions.setBold],
    ['Italic', actions.setItalic],
    ['Underline', actions.setUnderline],
    ['Bulleted list', actions.insertBulletsList],
    ['Numbered list', actions.insertOrderedList],
])('sends the action of the %s button to the page', (name, action) => {
    renderEditor();

    fireEvent.press(screen.getByRole('button', { name }));

    expect(mockPostMessage).toHaveBeenLastCalledWith({ type: action, name: 'result' });
});

test("selects the buttons of the selection's formats", () => {
    renderEditor();

    emitPageMessage('SELECTION_CHANGE', [actions.setItalic]);

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Italic');
});
