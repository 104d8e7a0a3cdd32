// The reviews of the cycle in the route's `cycleId` param, or without it, of every cycle.
import { formatAverageScore } from '../../components/hr/hrFormat';
import ReviewDetailPane from '../../components/hr/ReviewDetailPane';
import { getReviewStatus } from '../../components/hr/statuses';
import NameCell from '../../components/records/NameCell';
import RecordBrowser from '../../components/records/RecordBrowser';
import StatusIndicator from '../../components/ui/StatusIndicator';

const buildViews = (cycleId) => [
    { value: 'all', label: 'All', query: { cycleId } },
    {
        value: 'to-write',
        label: 'To write',
        query: { cycleId, status: ['draft'] },
        emptyHint: 'No review is left to write.',
    },
    {
        value: 'submitted',
        label: 'Submitted',
        query: { cycleId, status: ['submitted'] },
        emptyHint: 'No review is waiting to be acknowledged.',
    },
    {
        value: 'acknowledged',
        label: 'Acknowledged',
        query: { cycleId, status: ['acknowledged'] },
        emptyHint: 'No review has been acknowledged yet.',
    },
];

const COLUMNS = [
    {
        title: 'Employee',
        sortField: 'employeeName',
        renderCell: ({ employeeName }) => <NameCell name={employeeName} />,
    },
    { title: 'Cycle', renderCell: ({ cycleName }) => cycleName },
    {
        title: 'Status',
        width: 136,
        renderCell: (review) => <StatusIndicator {...getReviewStatus(review)} />,
    },
    { title: 'Average', width: 80, isNumeric: true, renderCell: formatAverageScore },
];

const getRowProps = (review) => ({
    title: review.employeeName,
    subtitle: review.cycleName,
    value: formatAverageScore(review),
    status: getReviewStatus(review),
});

const ReviewListScreen = ({ route }) => (
    <RecordBrowser
        resourceName="reviews"
        title="Reviews"
        addLabel={route.params?.cycleId && 'Add review'}
        initialValues={{ cycleId: route.params?.cycleId }}
        emptyHint="A review scores one employee in a review cycle."
        views={buildViews(route.params?.cycleId)}
        initialSort="employeeName"
        columns={COLUMNS}
        getRowProps={getRowProps}
        DetailPane={ReviewDetailPane}
    />
);

export default ReviewListScreen;
