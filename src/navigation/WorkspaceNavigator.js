// An open organization. One stack holds every module's screens, so a link between modules has a Back.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';

import { useModules } from '../context/ModulesContext';
import { useBiometricOffer } from '../hooks/useBiometricLock';
import { useWindowSizeClass } from '../hooks/useWindowSizeClass';
import { renderScreenFrame } from './ScreenFrame';
import Sidebar from './Sidebar';

const Stack = createNativeStackNavigator();

const renderLayout = ({ state, navigation, children }) => (
    <View style={styles.workspace}>
        <Sidebar state={state} navigation={navigation} />
        <View style={styles.stack}>{children}</View>
    </View>
);

const WorkspaceNavigator = () => {
    const { routes } = useModules();
    const { isExpanded } = useWindowSizeClass();
    useBiometricOffer();

    return (
        <Stack.Navigator
            layout={renderLayout}
            screenLayout={renderScreenFrame}
            screenOptions={{ headerShown: false, animation: isExpanded ? 'none' : 'default' }}
        >
            {routes.map(({ name, component, getComponent }) => (
                <Stack.Screen
                    key={name}
                    name={name}
                    component={component}
                    getComponent={getComponent}
                />
            ))}
        </Stack.Navigator>
    );
};

const styles = StyleSheet.create({
    workspace: { flex: 1, flexDirection: 'row' },
    stack: { flex: 1, overflow: 'hidden' },
});

export default WorkspaceNavigator;
