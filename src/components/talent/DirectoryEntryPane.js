// An employee as a role that reads only the directory sees them, with their training.
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { joinDetails } from '../../utils/textFormat';
import { getEmployeeStatus } from '../hr/statuses';
import RecordDetailLayout from '../records/RecordDetailLayout';
import HintRow from '../ui/HintRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';
import AssignmentRow from './AssignmentRow';

const DirectoryEntryPane = ({ record: employee, loadState }) => {
    const { today } = useSession();
    const { openRecordForm } = useRecordNavigation();
    const query = { employeeId: employee.id };
    const assignments = useCompleteRecordList('assignments', query);

    const assignCourse = () => openRecordForm('assignments', { initialValues: query });

    return (
        <RecordDetailLayout
            resourceName="employees"
            record={employee}
            loadState={loadState}
            subtitle={joinDetails([employee.jobTitle, employee.department])}
            status={getEmployeeStatus(employee, today)}
        >
            <ListSection
                title="Training"
                actionLabel="Assign course"
                onAction={employee.status === 'active' && assignCourse}
            >
                {assignments.records.map((assignment) => (
                    <AssignmentRow
                        key={assignment.id}
                        title={assignment.courseTitle}
                        assignment={assignment}
                    />
                ))}
                {assignments.records.length === 0 && (
                    <LoadBoundary loadState={assignments}>
                        <HintRow text="No course is assigned yet." />
                    </LoadBoundary>
                )}
            </ListSection>
        </RecordDetailLayout>
    );
};

export default DirectoryEntryPane;
