import { useOpenDialog } from '../../context/DialogContext';
import { useConcurrentAction } from '../../hooks/useConcurrentAction';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import RecordListDetailLayout from '../records/RecordListDetailLayout';
import EmptyListMessage from '../ui/EmptyListMessage';
import FooterBar from '../ui/FooterBar';
import AssignmentRow from './AssignmentRow';
import CourseAssignmentDialog from './CourseAssignmentDialog';
import CourseProgress from './CourseProgress';
import { formatCourseHours } from './trainingDisplay';
import { useAssignmentCompletion } from './useAssignmentCompletion';

const getGroupTitle = (assignment) => (assignment.completedAt ? 'Completed' : 'To do');

const CourseDetailPane = ({ record: course, onClose }) => {
    const openDialog = useOpenDialog();
    const { openRecordForm } = useRecordNavigation();
    const canEdit = usePermission('courses.update');
    const canAssign = usePermission('assignments.create');
    const canComplete = usePermission('assignments.update');
    const toggleCompletion = useAssignmentCompletion();
    const { runAction, errorMessage } = useConcurrentAction();
    const assignments = useCompleteRecordList('assignments', { courseId: course.id });

    const completedAssignments = assignments.records.filter(({ completedAt }) => completedAt);
    const incompleteAssignments = assignments.records.filter(({ completedAt }) => !completedAt);
    const assignedCount = assignments.records.length;
    const deleteItem = useDeleteMenuItem('courses', course, onClose, {
        disabledReason: assignedCount > 0 && 'It’s assigned to employees',
    });
    const completeAssignment = (assignment) => runAction(() => toggleCompletion(assignment));

    const assignAction = canAssign && {
        label: 'Assign to employees',
        onPress: () => openDialog(CourseAssignmentDialog, { course }),
    };

    return (
        <RecordListDetailLayout
            resourceName="courses"
            record={course}
            title={course.title}
            subtitle={formatCourseHours(course.hours)}
            onEdit={canEdit && (() => openRecordForm('courses', { record: course }))}
            menuItems={[deleteItem]}
            rows={[...incompleteAssignments, ...completedAssignments]}
            renderRow={(assignment) => (
                <AssignmentRow
                    title={assignment.employeeName}
                    assignment={assignment}
                    onComplete={canComplete && completeAssignment}
                />
            )}
            getGroupTitle={getGroupTitle}
            loadState={assignments}
            emptyMessage={<EmptyListMessage message="Nobody has been assigned this course yet." />}
            footer={<FooterBar errorMessage={errorMessage} actions={[assignAction]} />}
        >
            {assignedCount > 0 && (
                <CourseProgress
                    progress={{ assignedCount, completedCount: completedAssignments.length }}
                />
            )}
        </RecordListDetailLayout>
    );
};

export default CourseDetailPane;
