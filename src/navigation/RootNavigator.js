// Chooses what the session allows: sign-in, account set-up, the organization picker or a workspace.
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useMemo } from 'react';
import { Portal } from 'react-native-paper';

import BiometricGate from '../components/auth/BiometricGate';
import UnusedLinkNotice from '../components/auth/UnusedLinkNotice';
import WindowFrame from '../components/ui/WindowFrame';
import { useDevice } from '../context/DeviceContext';
import { DialogProvider } from '../context/DialogContext';
import { ModulesContext } from '../context/ModulesContext';
import { useSession } from '../hooks/useSession';
import AccountSetupScreen from '../screens/auth/AccountSetupScreen';
import { getCacheScope } from '../store/session.slice';
import { navigationTheme } from '../theme/libraryThemes';
import { getAllowedModules, NO_MODULES } from './modules';
import OrganizationNavigator from './OrganizationNavigator';
import SignInNavigator from './SignInNavigator';
import WorkspaceNavigator from './WorkspaceNavigator';

// A new `key` discards the previous stage's screens and dialogs, also when the role changes.
const getStage = ({ user, isResettingPassword, membership }) => {
    if (!user) {
        return { key: 'sign-in', Stage: SignInNavigator };
    }
    if (!user.hasPassword || isResettingPassword) {
        return { key: 'account-setup', Stage: AccountSetupScreen };
    }
    if (!membership) {
        return { key: 'organizations', Stage: OrganizationNavigator };
    }
    return { key: getCacheScope(membership), Stage: WorkspaceNavigator };
};

const RootNavigator = () => {
    const { crashReporter } = useDevice();
    const navigationRef = useNavigationContainerRef();
    const session = useSession();
    const { membership } = session;
    const allowedModules = useMemo(
        () => (membership ? getAllowedModules(membership) : NO_MODULES),
        [membership],
    );
    const { key, Stage } = getStage(session);
    const reportRoute = () =>
        crashReporter.addNavigationBreadcrumb(navigationRef.getCurrentRoute()?.name);

    return (
        <BiometricGate>
            <NavigationContainer
                key={key}
                ref={navigationRef}
                theme={navigationTheme}
                onReady={reportRoute}
                onStateChange={reportRoute}
            >
                <Portal.Host>
                    <ModulesContext value={allowedModules}>
                        <DialogProvider>
                            <WindowFrame>
                                <Stage />
                            </WindowFrame>
                            {session.user && <UnusedLinkNotice />}
                        </DialogProvider>
                    </ModulesContext>
                </Portal.Host>
            </NavigationContainer>
        </BiometricGate>
    );
};

export default RootNavigator;
