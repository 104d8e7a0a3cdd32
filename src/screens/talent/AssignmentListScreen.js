import RecordBrowser from '../../components/records/RecordBrowser';
import AssignmentDetailPane from '../../components/talent/AssignmentDetailPane';
import {
    buildAssignmentViews,
    describeAssignmentDate,
    getAssignmentStatus,
} from '../../components/talent/trainingDisplay';
import StatusIndicator from '../../components/ui/StatusIndicator';
import { useSession } from '../../hooks/useSession';

const buildColumns = (session) => [
    { title: 'Employee', renderCell: ({ employeeName }) => employeeName },
    { title: 'Course', renderCell: ({ courseTitle }) => courseTitle },
    {
        title: 'Date',
        width: 150,
        sortField: 'due',
        renderCell: (assignment) => describeAssignmentDate(assignment, session),
    },
    {
        title: 'Status',
        width: 100,
        renderCell: (assignment) => (
            <StatusIndicator {...getAssignmentStatus(assignment, session.today)} />
        ),
    },
];

const AssignmentListScreen = () => {
    const session = useSession();
    const getRowProps = (assignment) => ({
        title: assignment.employeeName,
        subtitle: assignment.courseTitle,
        status: getAssignmentStatus(assignment, session.today),
    });
    return (
        <RecordBrowser
            resourceName="assignments"
            title="Assignments"
            addLabel="Assign course"
            emptyHint="Nobody has training to do."
            initialSort="due"
            views={buildAssignmentViews(session.today)}
            columns={buildColumns(session)}
            getRowProps={getRowProps}
            DetailPane={AssignmentDetailPane}
        />
    );
};

export default AssignmentListScreen;
