import CycleProgress from '../../components/hr/CycleProgress';
import { formatCycleProgress } from '../../components/hr/hrFormat';
import ReviewCycleDetailPane from '../../components/hr/ReviewCycleDetailPane';
import RecordBrowser from '../../components/records/RecordBrowser';
import { formatDate } from '../../utils/dateDisplay';
import { joinDetails } from '../../utils/textFormat';

const COLUMNS = [
    { title: 'Cycle', flex: 1.5, sortField: 'name', renderCell: ({ name }) => name },
    { title: 'Due', width: 120, renderCell: ({ dueDate }) => dueDate && formatDate(dueDate) },
    { title: 'Progress', renderCell: (cycle) => <CycleProgress cycle={cycle} /> },
];

const getRowProps = (cycle) => ({
    title: cycle.name,
    subtitle: joinDetails([
        formatCycleProgress(cycle),
        cycle.dueDate && `due ${formatDate(cycle.dueDate)}`,
    ]),
});

const ReviewCycleListScreen = () => (
    <RecordBrowser
        resourceName="review-cycles"
        title="Review cycles"
        addLabel="New cycle"
        emptyHint="Start a cycle to score everyone on the same criteria."
        columns={COLUMNS}
        getRowProps={getRowProps}
        DetailPane={ReviewCycleDetailPane}
    />
);

export default ReviewCycleListScreen;
