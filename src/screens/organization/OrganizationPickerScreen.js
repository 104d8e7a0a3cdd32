// The user's organizations and invitations.
import AccountDeletionDialog from '../../components/settings/AccountDeletionDialog';
import ActionButton from '../../components/ui/ActionButton';
import EmptyListMessage from '../../components/ui/EmptyListMessage';
import FooterBar from '../../components/ui/FooterBar';
import InitialsAvatar from '../../components/ui/InitialsAvatar';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import LoadBoundary from '../../components/ui/LoadBoundary';
import OverflowMenu from '../../components/ui/OverflowMenu';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ScrollContent from '../../components/ui/ScrollContent';
import ToolbarButton from '../../components/ui/ToolbarButton';
import { ROLE_LABELS } from '../../config/roles';
import { useOpenDialog } from '../../context/DialogContext';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useMemberships } from '../../hooks/useMemberships';
import { useSession } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useSignOut } from '../../hooks/useSignOut';
import { useIsOffline } from '../../hooks/useSyncStatus';

const OrganizationPickerScreen = ({ navigation }) => {
    const { user } = useSession();
    const { memberships, ...loadState } = useMemberships();
    const { acceptInvitation, leaveOrganization, openOrganization } = useSessionActions();
    const { runAction, isRunning, errorMessage } = useAction();
    const isOffline = useIsOffline();
    const confirmAction = useConfirmation();
    const confirmSignOut = useSignOut();
    const openDialog = useOpenDialog();

    const invitations = memberships.filter(({ status }) => status === 'invited');
    const activeMemberships = memberships.filter(({ status }) => status === 'active');

    const openCreateForm = () => navigation.navigate('OrganizationCreate');
    const confirmDecline = (invitation) =>
        confirmAction({
            title: `Decline the invitation to ${invitation.organization.name}?`,
            message: 'You’ll need a new invitation to join.',
            confirmLabel: 'Decline',
            isDestructive: true,
            onConfirm: () => leaveOrganization(invitation),
        });

    const renderInvitation = (invitation) => (
        <ListRow
            key={invitation.id}
            title={invitation.organization.name}
            subtitle={`Invited as ${ROLE_LABELS[invitation.role]}`}
            trailing={
                <>
                    <ToolbarButton
                        icon="close"
                        label="Decline"
                        isDisabled={isOffline}
                        onPress={() => confirmDecline(invitation)}
                    />
                    <ActionButton
                        label="Join"
                        isDisabled={isRunning || isOffline}
                        onPress={() => runAction(() => acceptInvitation(invitation))}
                    />
                </>
            }
        />
    );

    const renderMembership = ({ id, role, organization }) => (
        <ListRow
            key={id}
            leading={<InitialsAvatar name={organization.name} />}
            title={organization.name}
            subtitle={ROLE_LABELS[role]}
            onPress={() => openOrganization(organization.id)}
        />
    );

    const accountItems = [
        { label: 'Sign out', icon: 'logout', onPress: confirmSignOut },
        {
            label: 'Delete my account',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => openDialog(AccountDeletionDialog),
        },
    ];

    return (
        <ScreenLayout
            title="Choose a firm"
            actions={
                <OverflowMenu label="Account" icon="account-circle-outline" items={accountItems} />
            }
        >
            <ScrollContent loadState={loadState} isNarrow>
                <LoadBoundary loadState={loadState}>
                    {invitations.length > 0 && (
                        <ListSection
                            title="Invitations"
                            footnote={isOffline && 'Answering needs a connection.'}
                        >
                            {invitations.map(renderInvitation)}
                        </ListSection>
                    )}
                    {activeMemberships.length > 0 && (
                        <ListSection title="Your firms" footnote={`Signed in as ${user.email}`}>
                            {activeMemberships.map(renderMembership)}
                        </ListSection>
                    )}
                    {memberships.length === 0 && (
                        <EmptyListMessage
                            icon="domain"
                            message={`Create your firm, or ask its admin to invite ${user.email}.`}
                        >
                            <ActionButton
                                label="Create a firm"
                                icon="plus"
                                onPress={openCreateForm}
                            />
                        </EmptyListMessage>
                    )}
                </LoadBoundary>
            </ScrollContent>
            <FooterBar
                errorMessage={errorMessage}
                actions={[
                    memberships.length > 0 && {
                        label: 'Create a firm',
                        icon: 'plus',
                        variant: 'secondary',
                        onPress: openCreateForm,
                    },
                ]}
            />
        </ScreenLayout>
    );
};

export default OrganizationPickerScreen;
