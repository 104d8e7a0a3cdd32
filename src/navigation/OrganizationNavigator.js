import { createNativeStackNavigator } from '@react-navigation/native-stack';

import OrganizationCreateScreen from '../screens/organization/OrganizationCreateScreen';
import OrganizationPickerScreen from '../screens/organization/OrganizationPickerScreen';
import SyncScreen from '../screens/settings/SyncScreen';
import { renderScreenFrame } from './ScreenFrame';

const Stack = createNativeStackNavigator();

const OrganizationNavigator = () => (
    <Stack.Navigator screenLayout={renderScreenFrame} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="OrganizationPicker" component={OrganizationPickerScreen} />
        <Stack.Screen name="OrganizationCreate" component={OrganizationCreateScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
    </Stack.Navigator>
);

export default OrganizationNavigator;
