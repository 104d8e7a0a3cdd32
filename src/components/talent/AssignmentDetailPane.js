import { useAction } from '../../hooks/useAction';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import RecordDetailLayout from '../records/RecordDetailLayout';
import RecordLinkRow from '../records/RecordLinkRow';
import FooterBar from '../ui/FooterBar';
import ListSection from '../ui/ListSection';
import { describeAssignmentDate, formatCourseHours, getAssignmentStatus } from './trainingDisplay';
import { useAssignmentCompletion } from './useAssignmentCompletion';

const AssignmentDetailPane = ({ record: assignment, loadState, onClose }) => {
    const session = useSession();
    const { openRecordForm } = useRecordNavigation();
    const canEdit = usePermission('assignments.update');
    const deleteItem = useDeleteMenuItem('assignments', assignment, onClose);
    const toggleCompletion = useAssignmentCompletion();
    const { runAction, isRunning, errorMessage } = useAction();
    const completionAction = canEdit && {
        label: assignment.completedAt ? 'Mark as to do' : 'Mark complete',
        variant: assignment.completedAt ? 'secondary' : 'primary',
        isBusy: isRunning,
        onPress: () => runAction(() => toggleCompletion(assignment)),
    };

    return (
        <RecordDetailLayout
            resourceName="assignments"
            record={assignment}
            loadState={loadState}
            title={assignment.courseTitle}
            subtitle={describeAssignmentDate(assignment, session)}
            status={getAssignmentStatus(assignment, session.today)}
            onEdit={canEdit && (() => openRecordForm('assignments', { record: assignment }))}
            menuItems={[deleteItem]}
            footer={<FooterBar errorMessage={errorMessage} actions={[completionAction]} />}
        >
            <ListSection>
                <RecordLinkRow
                    resourceName="courses"
                    id={assignment.courseId}
                    fallbackTitle={assignment.courseTitle}
                    icon="school-outline"
                    subtitle={formatCourseHours(assignment.courseHours)}
                />
                <RecordLinkRow
                    resourceName="employees"
                    id={assignment.employeeId}
                    fallbackTitle={assignment.employeeName}
                    icon="account-outline"
                />
            </ListSection>
        </RecordDetailLayout>
    );
};

export default AssignmentDetailPane;
