// Shows `children` once `loadState`, the result of a data hook, has data.
import { useReportLoadFailure } from '../../context/LoadFailureContext';
import { describeRequestError } from '../../utils/errorMessages';
import EmptyListMessage from './EmptyListMessage';
import LoadingIndicator from './LoadingIndicator';

// No access, no such record, and an invalid query: a retry would get the same response.
const PERMANENT_STATUSES = [403, 404, 422];

const LoadFailureMessage = ({ error, onRetry }) => {
    useReportLoadFailure();
    const message =
        error.code === 'offline'
            ? 'This hasn’t been loaded on this device yet. Connect to see it.'
            : describeRequestError(error);
    const isPermanent = PERMANENT_STATUSES.includes(error.status);
    return (
        <EmptyListMessage
            icon={isPermanent ? 'alert-circle-outline' : 'cloud-alert-outline'}
            message={message}
            actionLabel="Retry"
            onAction={!isPermanent && onRetry}
        />
    );
};

const LoadBoundary = ({ loadState: { isLoading, error, refreshData }, children }) => {
    if (error) {
        return <LoadFailureMessage error={error} onRetry={refreshData} />;
    }
    return isLoading ? <LoadingIndicator /> : children;
};

export default LoadBoundary;
