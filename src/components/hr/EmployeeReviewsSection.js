// One employee's reviews that match `query`, newest first.
import { useCompleteRecordList } from '../../hooks/useRecordList';
import SyncBadge from '../sync/SyncBadge';
import HintRow from '../ui/HintRow';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';
import { formatAverageScore } from './hrFormat';
import { getReviewStatus } from './statuses';

const EmployeeReviewsSection = ({ query, emptyHint, onAdd, onSelect }) => {
    const { records: reviews, ...loadState } = useCompleteRecordList('reviews', query);
    return (
        <LoadBoundary loadState={loadState}>
            <ListSection title={onAdd && 'Reviews'} actionLabel="Add review" onAction={onAdd}>
                {reviews.map((review) => (
                    <ListRow
                        key={review.id}
                        title={review.cycleName}
                        value={formatAverageScore(review)}
                        status={getReviewStatus(review)}
                        badge={<SyncBadge record={review} />}
                        onPress={() => onSelect(review)}
                    />
                ))}
                {reviews.length === 0 && <HintRow text={emptyHint} />}
            </ListSection>
        </LoadBoundary>
    );
};

export default EmployeeReviewsSection;
