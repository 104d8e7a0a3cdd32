import { membershipResource } from '@firmstead/domain/organization/memberships';
import { useCommand } from '../../hooks/useCommand';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showConfirmation } from '../../utils/confirmations';
import OnlineFormDialog from '../sync/OnlineFormDialog';
import EmailInputField from '../ui/EmailInputField';
import MemberAccessFields from './MemberAccessFields';

const InvitationFormDialog = ({ initialValues, onSaved, onClose }) => {
    const runCommand = useCommand();
    const form = useValidatedForm({
        schema: membershipResource.createSchema,
        defaultValues: { email: '', role: 'employee', employeeId: null, ...initialValues },
        onSubmit: async (body) => {
            const invitation = await runCommand({
                url: '/memberships',
                body,
                resourceName: 'memberships',
            });
            if (invitation.invitationSentAt) {
                showConfirmation('Invitation sent');
            }
            onClose();
            onSaved(invitation);
        },
    });

    return (
        <OnlineFormDialog
            form={form}
            title="Invite a member"
            submitLabel="Send invitation"
            onClose={onClose}
        >
            <EmailInputField />
            <MemberAccessFields />
        </OnlineFormDialog>
    );
};

export default InvitationFormDialog;
