import { accountDeletionSchema } from '@firmstead/domain/auth/credentials';
import { useSession } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import OnlineFormDialog from '../sync/OnlineFormDialog';
import PasswordInputField from '../ui/PasswordInputField';
import SwitchField from '../ui/SwitchField';

const AccountDeletionDialog = ({ onClose }) => {
    const { user, memberships } = useSession();
    const { deleteAccount } = useSessionActions();
    const form = useValidatedForm({
        schema: accountDeletionSchema,
        defaultValues: { currentPassword: '', deleteOrganizations: false },
        onSubmit: deleteAccount,
    });

    return (
        <OnlineFormDialog
            form={form}
            title="Delete your account?"
            message={`This deletes ${user.email} and its unsent changes for good. Your firms keep their books and records.`}
            submitLabel="Delete account"
            isDestructive
            onClose={onClose}
        >
            <PasswordInputField name="currentPassword" label="Current password" />
            {memberships?.some(({ role }) => role === 'admin') && (
                <SwitchField
                    name="deleteOrganizations"
                    label="Also delete firms where I’m the only member"
                    hint="Their books and records can’t be recovered."
                />
            )}
        </OnlineFormDialog>
    );
};

export default AccountDeletionDialog;
