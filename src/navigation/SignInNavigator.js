import { createNativeStackNavigator } from '@react-navigation/native-stack';

import SignInCodeScreen from '../screens/auth/SignInCodeScreen';
import SignInLinkScreen from '../screens/auth/SignInLinkScreen';
import SignInScreen from '../screens/auth/SignInScreen';

const Stack = createNativeStackNavigator();

const SignInNavigator = () => (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
);

export default SignInNavigator;
