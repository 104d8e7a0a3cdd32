import RecordBrowser from '../../components/records/RecordBrowser';
import CourseDetailPane from '../../components/talent/CourseDetailPane';
import CourseProgress from '../../components/talent/CourseProgress';
import { describeCourseProgress, formatCourseHours } from '../../components/talent/trainingDisplay';
import StatusIndicator from '../../components/ui/StatusIndicator';
import ToolbarAction from '../../components/ui/ToolbarAction';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';

const getOverdueStatus = ({ overdueCount }) =>
    overdueCount > 0 && { label: `${overdueCount} overdue`, tone: 'danger' };

const COLUMNS = [
    { title: 'Course', flex: 1.5, sortField: 'title', renderCell: ({ title }) => title },
    { title: 'Length', width: 100, renderCell: ({ hours }) => formatCourseHours(hours) },
    { title: 'Progress', renderCell: (course) => <CourseProgress progress={course} /> },
    {
        title: 'Overdue',
        width: 110,
        renderCell: (course) =>
            course.overdueCount > 0 && <StatusIndicator {...getOverdueStatus(course)} />,
    },
];

const getRowProps = (course) => ({
    title: course.title,
    subtitle: describeCourseProgress(course),
    status: getOverdueStatus(course),
});

const CourseListScreen = () => {
    const { openRoute } = useRecordNavigation();
    return (
        <RecordBrowser
            resourceName="courses"
            title="Training"
            addLabel="Add course"
            emptyHint="Add a course, then assign it to employees."
            toolbarActions={
                <ToolbarAction
                    icon="format-list-checks"
                    label="Assignments"
                    onPress={() => openRoute('Assignments')}
                />
            }
            columns={COLUMNS}
            getRowProps={getRowProps}
            DetailPane={CourseDetailPane}
        />
    );
};

export default CourseListScreen;
