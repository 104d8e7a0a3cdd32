import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';

import connection, { setConnectionStatus } from '../store/connection.slice';
import { useFocusedSelector } from './useFocusedSelector';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

const StatusScreen = () => <Text>{useFocusedSelector((state) => state.status)}</Text>;
const EmptyScreen = () => null;

const changeStatusWhileCovered = async () => {
    const store = configureStore({ reducer: connection });
    await renderAsync(
        <Provider store={store}>
            <NavigationContainer ref={navigationRef}>
                <Stack.Navigator>
                    <Stack.Screen name="Status" component={StatusScreen} />
                    <Stack.Screen name="Empty" component={EmptyScreen} />
                </Stack.Navigator>
            </NavigationContainer>
        </Provider>,
    );
    await act(async () => navigationRef.navigate('Empty'));
    await act(async () => store.dispatch(setConnectionStatus('offline')));
};

test('a covered screen keeps its value', async () => {
    await changeStatusWhileCovered();

    expect(screen.getByText('online', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a screen that regains focus shows the current value', async () => {
    await changeStatusWhileCovered();

    await act(async () => navigationRef.goBack());

    expect(screen.getByText('offline')).toBeOnTheScreen();
});
