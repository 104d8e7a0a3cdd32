// The member's own assignments. The route's `view` param chooses which are shown.
import { useNavigation, useRoute } from '@react-navigation/native';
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
import ListPane from '../../components/ui/ListPane';
import ScreenLayout from '../../components/ui/ScreenLayout';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { useRecordList } from '../../hooks/useRecordList';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';

const TITLE = 'My training';

const OwnAssignmentList = ({ employeeId }) => {
    const session = useSession();
    const navigation = useNavigation();
    const { params } = useRoute();
    const { isCompact } = useWindowSizeClass();
    const views = buildAssignmentViews(session.today);
    const view = views.find(({ value }) => value === params?.view) ?? views[0];
    const list = useRecordList('assignments', { ...view.query, employeeId, sort: 'due' });

    const getRowProps = (assignment) => ({
        icon: 'school-outline',
        title: assignment.courseTitle,
        subtitle: [
            describeAssignmentDate(assignment, session),
            formatCourseHours(assignment.courseHours),
        ]
            .filter(Boolean)
            .join(' · '),
        status: getAssignmentStatus(assignment, session.today),
    });
    const emptyHint = view.query.isCompleted
        ? 'Courses appear here once they’re marked complete.'
        : 'You’re up to date.';
    const controls = (
        <SegmentedControl
            options={views}
            value={view.value}
            onChange={(value) => navigation.setParams({ view: value })}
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
