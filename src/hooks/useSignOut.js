import { formatCount } from '@firmstead/domain/text';
import { useConfirmation } from './useConfirmation';
import { useSessionActions } from './useSessionActions';
import { useSyncStatus } from './useSyncStatus';

/** Returns the function that asks before signing out, and warns of unsent writes. */
export const useSignOut = () => {
    const { signOutUser } = useSessionActions();
    const { pendingWrites, failedWrites } = useSyncStatus();
    const confirmAction = useConfirmation();
    const unsentCount = pendingWrites.length + failedWrites.length;

    return () =>
        confirmAction({
            title:
                unsentCount > 0
                    ? `Sign out with ${formatCount(unsentCount, 'unsent change')}?`
                    : 'Sign out?',
            message:
                unsentCount > 0
                    ? 'Unsent changes stay on this device, and nobody else sees them until you sign in here again.'
                    : 'Your firm’s records will be removed from this device.',
            confirmLabel: 'Sign out',
            isDestructive: true,
            onConfirm: signOutUser,
        });
};
