import AccountDeletionDialog from '../../components/settings/AccountDeletionDialog';
import BiometricLockRow from '../../components/settings/BiometricLockRow';
import OrganizationDataSection from '../../components/settings/OrganizationDataSection';
import OrganizationSettingsSection from '../../components/settings/OrganizationSettingsSection';
import PasswordChangeDialog from '../../components/settings/PasswordChangeDialog';
import ProfileFormDialog from '../../components/settings/ProfileFormDialog';
import { getSyncSummary } from '../../components/sync/syncSummary';
import InitialsAvatar from '../../components/ui/InitialsAvatar';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ScrollContent from '../../components/ui/ScrollContent';
import { useDevice } from '../../context/DeviceContext';
import { useOpenDialog } from '../../context/DialogContext';
import { useSession } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { useSyncStatus } from '../../hooks/useSyncStatus';

const SettingsScreen = ({ navigation }) => {
    const { config } = useDevice();
    const { user } = useSession();
    const syncSummary = getSyncSummary(useSyncStatus());
    const confirmSignOut = useSignOut();
    const openDialog = useOpenDialog();
    const displayName = user.name ?? user.email;

    return (
        <ScreenLayout title="Settings">
            <ScrollContent isNarrow>
                <ListSection title="You">
                    <ListRow
                        leading={<InitialsAvatar name={displayName} />}
                        title={displayName}
                        subtitle={user.email}
                        onPress={() => openDialog(ProfileFormDialog)}
                    />
                    <ListRow
                        icon="key-outline"
                        title="Change password"
                        onPress={() => openDialog(PasswordChangeDialog)}
                    />
                </ListSection>
                <ListSection title="This device">
                    <BiometricLockRow />
                    <ListRow
                        icon="cloud-sync-outline"
                        title="Sync"
                        status={syncSummary}
                        onPress={() => navigation.navigate('Sync')}
                    />
                </ListSection>
                <OrganizationSettingsSection />
                <OrganizationDataSection />
                <ListSection footnote={`Firmstead ${config.appVersion}`}>
                    <ListRow
                        icon="logout"
                        title="Sign out"
                        hasChevron={false}
                        onPress={confirmSignOut}
                    />
                    <ListRow
                        icon="trash-can-outline"
                        title="Delete my account"
                        hasChevron={false}
                        isDestructive
                        onPress={() => openDialog(AccountDeletionDialog)}
                    />
                </ListSection>
            </ScrollContent>
        </ScreenLayout>
    );
};

export default SettingsScreen;
