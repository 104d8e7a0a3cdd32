// The member's own clock-in and clock-out, over their attendance history.
import { StyleSheet, View } from 'react-native';

import AttendanceHistory from '../../components/hr/AttendanceHistory';
import LinkedEmployeeBoundary from '../../components/my-work/LinkedEmployeeBoundary';
import TimeClockFooter from '../../components/my-work/TimeClockFooter';
import TodaySection from '../../components/my-work/TodaySection';
import RecordLoader from '../../components/records/RecordLoader';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ScrollContent from '../../components/ui/ScrollContent';

const TITLE = 'Time clock';

const AttendancePane = ({ record: employee, loadState }) => (
    <ScrollContent loadState={loadState}>
        <TodaySection employeeId={employee.id} />
        <AttendanceHistory employee={employee} />
    </ScrollContent>
);

const TimeClockScreen = () => (
    <LinkedEmployeeBoundary title={TITLE}>
        {(employeeId) => (
            <ScreenLayout title={TITLE}>
                <View style={styles.content}>
                    <RecordLoader
                        resourceName="employees"
                        id={employeeId}
                        DetailPane={AttendancePane}
                    />
                </View>
                <TimeClockFooter employeeId={employeeId} />
            </ScreenLayout>
        )}
    </LinkedEmployeeBoundary>
);

const styles = StyleSheet.create({
    content: { flex: 1 },
});

export default TimeClockScreen;
