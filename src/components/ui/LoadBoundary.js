// Shows `children` once `loadState`, the result of a data hook, has data.
import { describeRequestError } from '../../utils/errorMessages';
import EmptyListMessage from './EmptyListMessage';
import LoadingIndicator from './LoadingIndicator';

const LoadBoundary = ({ loadState: { isLoading, error, refreshData }, children }) => {
    if (error) {
        const message =
            error.code === 'offline'
                ? 'This hasn’t been loaded on this device yet. Connect to see it.'
                : describeRequestError(error);
        return (
            <EmptyListMessage
                icon="cloud-alert-outline"
                message={message}
                actionLabel="Retry"
                onAction={refreshData}
            />
        );
    }
    return isLoading ? <LoadingIndicator /> : children;
};

export default LoadBoundary;
