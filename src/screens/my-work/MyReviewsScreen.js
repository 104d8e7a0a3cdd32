// The member's own reviews. The route's `view` param chooses one of VIEWS.
import EmployeeReviewsSection from '../../components/hr/EmployeeReviewsSection';
import ReviewDetailPane from '../../components/hr/ReviewDetailPane';
import LinkedEmployeeBoundary from '../../components/my-work/LinkedEmployeeBoundary';
import OwnRecordsLayout from '../../components/my-work/OwnRecordsLayout';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { useRecordSelection } from '../../hooks/useRecordSelection';
import { useRouteView } from '../../hooks/useRouteView';

const TITLE = 'My reviews';

const VIEWS = [
    {
        value: 'all',
        label: 'All',
        status: ['submitted', 'acknowledged'],
        emptyHint: 'Your reviews appear here once a manager submits them.',
    },
    {
        value: 'to-acknowledge',
        label: 'To acknowledge',
        status: ['submitted'],
        emptyHint: 'No review is waiting for you.',
    },
];

const MyReviewsScreen = () => {
    const { selectRecord } = useRecordSelection();
    const [view, selectView] = useRouteView(VIEWS);

    return (
        <LinkedEmployeeBoundary title={TITLE}>
            {(employeeId) => (
                <OwnRecordsLayout
                    title={TITLE}
                    employeeId={employeeId}
                    resourceName="reviews"
                    DetailPane={ReviewDetailPane}
                >
                    <SegmentedControl options={VIEWS} value={view.value} onChange={selectView} />
                    <EmployeeReviewsSection
                        query={{ employeeId, status: view.status }}
                        emptyHint={view.emptyHint}
                        onSelect={selectRecord}
                    />
                </OwnRecordsLayout>
            )}
        </LinkedEmployeeBoundary>
    );
};

export default MyReviewsScreen;
