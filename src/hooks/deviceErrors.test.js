// An error that is no RequestError, as from the file system or the keychain, reaches the user.
import { NavigationContainer } from '@react-navigation/native';
import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import * as z from 'zod';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { DeviceContext } from '../context/DeviceContext';
import { createAppStore } from '../store/createAppStore';
import { useAction } from './useAction';
import { useRead } from './useRead';
import { useValidatedForm } from './useValidatedForm';

const FILE_ERROR = new Error('ENOSPC');
const EXPECTED_MESSAGE = 'Something went wrong on this device. Try again.';

const throwFileError = () => Promise.reject(FILE_ERROR);

const renderOnDevice = async (useHook) => {
    const device = createFakeDevice();
    const store = await createAppStore(device);
    const Providers = ({ children }) => (
        <DeviceContext value={device}>
            <Provider store={store}>
                <NavigationContainer>{children}</NavigationContainer>
            </Provider>
        </DeviceContext>
    );
    const { result } = await renderHookAsync(useHook, { wrapper: Providers });
    return { result, device };
};

test('a read ends with the error', async () => {
    const { result } = await renderOnDevice(() => useRead('file', () => throwFileError));

    await waitFor(() => expect(result.current.error).toMatchObject({ code: 'device_error' }));
});

test('a form shows the error', async () => {
    const { result } = await renderOnDevice(() =>
        useValidatedForm({ schema: z.object({}), onSubmit: throwFileError }),
    );

    await act(() => result.current.submitForm());

    expect(result.current.errorMessage).toBe(EXPECTED_MESSAGE);
});

test('an action shows the error', async () => {
    const { result } = await renderOnDevice(useAction);

    await act(() => result.current.runAction(throwFileError));

    expect(result.current.errorMessage).toBe(EXPECTED_MESSAGE);
});

test('the crash reporter receives the error', async () => {
    const { result, device } = await renderOnDevice(useAction);

    await act(() => result.current.runAction(throwFileError));

    expect(device.crashReporter.errors).toEqual([FILE_ERROR]);
});
