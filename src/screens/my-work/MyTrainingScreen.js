// The member's own assignments. The route's `view` param chooses which are shown.
import { StyleSheet } from 'react-native';

import LinkedEmployeeBoundary from '../../components/my-work/LinkedEmployeeBoundary';
import RecordTable from '../../components/records/RecordTable';
import {
    buildAssignmentViews,
    describeAssignmentDate,
    formatCourseHours,
    getAssignmentStatus,
} from '../../components/talent/trainingDisplay';
import EmptyListMessage from '../../components/ui/EmptyListMessage';
import FooterBar from '../../components/ui/FooterBar';
import ListPane from '../../components/ui/ListPane';
import ScreenLayout from '../../components/ui/ScreenLayout';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { useRecordList } from '../../hooks/useRecordList';
import { useRouteView } from '../../hooks/useRouteView';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { joinDetails } from '../../utils/textFormat';

const TITLE = 'My training';

const OwnAssignmentList = ({ employeeId }) => {
    const session = useSession();
    const { isCompact } = useWindowSizeClass();
    const views = buildAssignmentViews(session.today);
    const [view, selectView] = useRouteView(views);
    const list = useRecordList('assignments', { ...view.query, employeeId, sort: 'due' });

    const hasIncompleteCourses = list.records.some(({ completedAt }) => !completedAt);

    const getRowProps = (assignment) => ({
        icon: 'school-outline',
        title: assignment.courseTitle,
        subtitle: joinDetails([
            describeAssignmentDate(assignment, session),
            formatCourseHours(assignment.courseHours),
        ]),
        status: getAssignmentStatus(assignment, session.today),
    });
    const emptyHint = view.query.isCompleted
        ? 'Courses appear here once they’re marked complete.'
        : 'You’re up to date.';
    const controls = (
        <SegmentedControl
            options={views}
            value={view.value}
            onChange={selectView}
            style={!isCompact && styles.wideViews}
        />
    );

    return (
        <ScreenLayout title={TITLE}>
            <ListPane controls={controls} isNarrow={isCompact}>
                <RecordTable
                    list={list}
                    getRowProps={getRowProps}
                    isNarrow
                    emptyMessage={<EmptyListMessage icon="school-outline" message={emptyHint} />}
                />
            </ListPane>
            {hasIncompleteCourses && (
                <FooterBar
                    hint="Once you finish a course, your talent lead marks it complete."
                    actions={[]}
                />
            )}
        </ScreenLayout>
    );
};

const MyTrainingScreen = () => (
    <LinkedEmployeeBoundary title={TITLE}>
        {(employeeId) => <OwnAssignmentList employeeId={employeeId} />}
    </LinkedEmployeeBoundary>
);

const styles = StyleSheet.create({
    wideViews: { minWidth: 400 },
});

export default MyTrainingScreen;
