// A FormDialog whose submission needs a connection. Offline, it says so and keeps what was typed.
import { useIsOffline, useSyncActions } from '../../hooks/useSyncStatus';
import Banner from '../ui/Banner';
import FormDialog from '../ui/FormDialog';

const OnlineFormDialog = ({ children, ...dialogProps }) => {
    const isOffline = useIsOffline();
    const { resumeSync } = useSyncActions();
    return (
        <FormDialog isSubmitDisabled={isOffline} {...dialogProps}>
            {isOffline && (
                <Banner
                    tone="warning"
                    icon="wifi-off"
                    message="This needs a connection."
                    actionLabel="Retry"
                    onAction={resumeSync}
                />
            )}
            {children}
        </FormDialog>
    );
};

export default OnlineFormDialog;
