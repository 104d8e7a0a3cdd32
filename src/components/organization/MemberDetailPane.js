// One member or invitation: their role, and resending, revoking or removing.
import { membershipResource } from '@firmstead/domain/organization/memberships';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { ROLE_OPTIONS } from '../../config/roles';
import { useDevice } from '../../context/DeviceContext';
import { useOpenDialog } from '../../context/DialogContext';
import { useAction } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useIsOffline } from '../../hooks/useSyncStatus';
import { showConfirmation } from '../../utils/confirmations';
import { formatDate } from '../../utils/dateDisplay';
import RecordDetailLayout from '../records/RecordDetailLayout';
import Banner from '../ui/Banner';
import FooterBar from '../ui/FooterBar';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import MemberAccessDialog from './MemberAccessDialog';
import { getMemberStatus, isInvitationExpired } from './memberStatus';

const MemberDetailPane = ({ record: member, loadState, onClose }) => {
    const { clock } = useDevice();
    const { organization, timeZone } = useSession();
    const { getRecordLink } = useRecordNavigation();
    const { runAction, isRunning, errorMessage } = useAction();
    const runCommand = useCommand();
    const confirmAction = useConfirmation();
    const openDialog = useOpenDialog();
    const isOffline = useIsOffline();

    const url = `/memberships/${member.id}`;
    const name = membershipResource.getTitle(member);
    const isInvitation = member.status === 'invited';
    const isExpired = isInvitation && isInvitationExpired(member, clock.getNow());
    const role = ROLE_OPTIONS.find(({ value }) => value === member.role);

    const resendInvitation = async () => {
        const invitation = await runCommand({ url: `${url}/resend`, resourceName: 'memberships' });
        if (invitation.invitationSentAt) {
            showConfirmation('Invitation sent');
        }
    };

    const removeLabel = isInvitation ? 'Revoke invitation' : 'Remove member';
    const confirmRemoval = () =>
        confirmAction({
            title: isInvitation ? `Revoke the invitation to ${name}?` : `Remove ${name}?`,
            message: isInvitation
                ? `They won’t be able to join ${organization.name}.`
                : `They won’t be able to open ${organization.name}. Records they made stay.`,
            confirmLabel: removeLabel,
            isDestructive: true,
            onConfirm: async () => {
                const confirmation = isInvitation ? 'Invitation revoked' : `${name} removed`;
                await runCommand({ method: 'DELETE', url, confirmation });
                onClose();
            },
        });

    const footer = (
        <FooterBar
            hint={isOffline && 'Changing members needs a connection.'}
            errorMessage={errorMessage}
            actions={[
                isInvitation && {
                    label: 'Resend',
                    variant: 'secondary',
                    isDisabled: isOffline,
                    isBusy: isRunning,
                    onPress: () => runAction(resendInvitation),
                },
                {
                    label: 'Change access',
                    isDisabled: isOffline,
                    onPress: () => openDialog(MemberAccessDialog, { member }),
                },
            ]}
        />
    );

    return (
        <RecordDetailLayout
            resourceName="memberships"
            record={member}
            loadState={loadState}
            subtitle={
                isInvitation
                    ? `Valid until ${formatDate(getLocalDate(member.invitationExpiresAt, timeZone))}`
                    : member.email
            }
            status={getMemberStatus(member, clock.getNow())}
            menuItems={[
                {
                    label: removeLabel,
                    icon: 'account-remove-outline',
                    isDestructive: true,
                    disabledReason: isOffline && 'Needs a connection',
                    onPress: confirmRemoval,
                },
            ]}
            footer={footer}
        >
            {isExpired && (
                <Banner
                    tone="warning"
                    message="This invitation has expired. Resend it to renew it."
                />
            )}
            {isInvitation && !isExpired && !member.invitationSentAt && (
                <Banner
                    title="The e-mail couldn’t be sent."
                    message="Resend it, or ask them to sign in with this address to find the invitation."
                />
            )}
            <ListSection title="Access">
                <ListRow
                    icon="shield-account-outline"
                    title={role.label}
                    subtitle={role.description}
                />
                <ListRow
                    icon="account-outline"
                    title={member.employeeName ?? 'Not linked to an employee'}
                    subtitle="A linked member can clock in, request leave and see their own records."
                    onPress={getRecordLink('employees', member.employeeId)}
                />
            </ListSection>
        </RecordDetailLayout>
    );
};

export default MemberDetailPane;
