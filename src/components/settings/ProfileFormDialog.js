import { profileSchema } from '@firmstead/domain/auth/credentials';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import OnlineFormDialog from '../sync/OnlineFormDialog';
import TextInputField from '../ui/TextInputField';

const ProfileFormDialog = ({ onClose }) => {
    const { user } = useSession();
    const { setUser } = useSessionActions();
    const runCommand = useCommand();
    const form = useValidatedForm({
        schema: profileSchema,
        defaultValues: { name: user.name },
        onSubmit: async (body) => {
            setUser(
                await runCommand({
                    method: 'PATCH',
                    url: '/me',
                    body,
                    confirmation: 'Profile saved',
                }),
            );
            onClose();
        },
    });

    return (
        <OnlineFormDialog form={form} title="Your profile" message={user.email} onClose={onClose}>
            <TextInputField
                name="name"
                label="Your name"
                autoCapitalize="words"
                autoComplete="name"
            />
        </OnlineFormDialog>
    );
};

export default ProfileFormDialog;
