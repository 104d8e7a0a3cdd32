// Renders the whole App on a test device, and operates it as a user does.
import { act, configure, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import FakeDateTimePickerDialog from '../../dev/fakes/FakeDateTimePickerDialog';
import FakeRichTextEditor from '../../dev/fakes/FakeRichTextEditor';
import App from '../../src/App';
import { createTestDevice } from './testDevice';
import { storeSession } from './testStore';

export const WINDOW_SIZES = {
    landscape: { width: 1180, height: 820 },
    portrait: { width: 820, height: 1180 },
    phone: { width: 390, height: 844 },
};

const INITIAL_METRICS = {
    frame: { x: 0, y: 0, ...WINDOW_SIZES.landscape },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

configure({ asyncUtilTimeout: 20_000 });

export const resizeWindow = (size) =>
    act(async () => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));

const consoleSpies = ['error', 'warn'].map((method) => jest.spyOn(console, method));

beforeEach(async () => {
    await resizeWindow(WINDOW_SIZES.landscape);
    // Responses from the real API arrive at any time, so not every update can be inside act().
    global.IS_REACT_ACT_ENVIRONMENT = false;
    consoleSpies.forEach((spy) => spy.mockClear());
});

afterEach(() => {
    const [firstCall] = consoleSpies.flatMap((spy) => spy.mock.calls);
    if (firstCall) {
        throw new Error(`the app wrote a console warning: ${firstCall.join(' ')}`);
    }
});

/** Launches App with whatever `device` has stored. */
export const renderApp = (device) => {
    const components = {
        DateTimePickerDialog: FakeDateTimePickerDialog,
        RichTextEditor: FakeRichTextEditor,
    };
    return renderAsync(
        <App device={{ ...components, ...device }} initialMetrics={INITIAL_METRICS} />,
    );
};

/** Launches App on a new device, signed in as `client`, and returns the device. */
export const launchApp = async (client, deviceConfig) => {
    const device = await createTestDevice(client.api, deviceConfig);
    await storeSession(device, client);
    await renderApp(device);
    return device;
};

export const restartApp = async (device) => {
    await screen.unmountAsync();
    await renderApp(device);
};

// An empty list repeats its toolbar's Add button, so the first match is pressed.
const pressElement = async (role, name) => {
    const [element] = await screen.findAllByRole(role, { name, disabled: false });
    fireEvent.press(element);
};

/** Presses each named button or row in turn, once it is shown and enabled. */
export const pressButtons = async (...names) => {
    for (const name of names) {
        await pressElement('button', name);
    }
};

export const pressLink = (name) => pressElement('link', name);

export const pressRadio = (name) => pressElement('radio', name);

export const pressTab = (name) => pressElement('tab', name);

export const pressMenuItem = async (name, menuLabel = 'More actions') => {
    await pressButtons(menuLabel);
    await pressElement('menuitem', name);
};

/** Types each value into the field with that label. */
export const fillFields = async (textByLabel) => {
    for (const [label, text] of Object.entries(textByLabel)) {
        fireEvent.changeText(await screen.findByLabelText(label), text);
    }
};

/** Chooses in a searchable select. */
export const searchAndSelect = async (label, searchText) => {
    await pressButtons(label);
    await fillFields({ Search: searchText });
    await pressButtons(new RegExp(searchText));
};

/** `text` is 'YYYY-MM-DD' for a date field, and 'HH:mm' for a time field. */
export const pickDateOrTime = async (label, text) => {
    await pressButtons(label);
    await fillFields({ 'Picker value': text });
    await pressButtons('Done');
};
