// Explains a magic link that is opened while a user is signed in. The link's code stays unused.
import { RESET_PASSWORD } from '@firmstead/domain/auth/credentials';
import { useOpenDialog } from '../../context/DialogContext';
import { useSession } from '../../hooks/useSession';
import { useSignInLink } from '../../hooks/useSignInLink';
import { useSignOut } from '../../hooks/useSignOut';
import DialogLayout from '../ui/DialogLayout';

const UnusedLinkDialog = ({ email, purpose, onClose }) => {
    const confirmSignOut = useSignOut();
    const purposeText = purpose === RESET_PASSWORD ? 'choose a new password' : 'use this link';
    const openSignOut = () => {
        onClose();
        confirmSignOut();
    };

    return (
        <DialogLayout
            title="You’re already signed in"
            message={`This device is signed in as ${email}. To ${purposeText}, sign out and then open the link again.`}
            actions={[
                { label: 'Sign out', variant: 'secondary', onPress: openSignOut },
                { label: 'Stay signed in', onPress: onClose },
            ]}
            onDismiss={onClose}
        />
    );
};

const UnusedLinkNotice = () => {
    const { user } = useSession();
    const openDialog = useOpenDialog();
    useSignInLink(({ purpose }) => openDialog(UnusedLinkDialog, { email: user.email, purpose }));
    return null;
};

export default UnusedLinkNotice;
