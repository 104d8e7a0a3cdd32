// The root component. `device` holds the adapters; the entry point creates them.
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import ConfirmationToast from './components/ui/ConfirmationToast';
import { DeviceContext, useDevice } from './context/DeviceContext';
import RootNavigator from './navigation/RootNavigator';
import CrashScreen from './screens/CrashScreen';
import { createAppStore } from './store/createAppStore';
import { startSync } from './store/sync.thunks';
import { paperTheme } from './theme/libraryThemes';
import { colors } from './theme/tokens';

const StoreProvider = ({ children }) => {
    const device = useDevice();
    const { showBoundary } = useErrorBoundary();
    const [store, setStore] = useState(null);

    useEffect(() => {
        createAppStore(device).then(setStore, showBoundary);
    }, [device, showBoundary]);
    useEffect(() => store?.dispatch(startSync()), [store]);

    return store && <Provider store={store}>{children}</Provider>;
};

const App = ({ device, initialMetrics }) => (
    <DeviceContext value={device}>
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialMetrics}>
                <StatusBar barStyle="dark-content" />
                <ErrorBoundary
                    FallbackComponent={CrashScreen}
                    onError={(error) => device.crashReporter.captureError(error)}
                >
                    <StoreProvider>
                        <PaperProvider theme={paperTheme}>
                            <RootNavigator />
                            <ConfirmationToast />
                        </PaperProvider>
                    </StoreProvider>
                </ErrorBoundary>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    </DeviceContext>
);

const styles = StyleSheet.create({
    root: { backgroundColor: colors.surface, flex: 1 },
});

export default App;
