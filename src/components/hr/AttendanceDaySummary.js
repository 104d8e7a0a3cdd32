// One day of buildAttendanceRows: its shift times over its status.
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { colors } from '../../theme/tokens';
import SyncBadge from '../sync/SyncBadge';
import AppText from '../ui/AppText';
import StatusIndicator from '../ui/StatusIndicator';
import { formatShiftTimes } from './hrFormat';
import { getDayStatus } from './statuses';

const AttendanceDaySummary = ({ day, organization, isRightAligned }) => {
    const status = getDayStatus(day, useDevice().clock.getNow(), organization);
    return (
        <View style={[styles.summary, isRightAligned && styles.rowEnd]}>
            {day.shifts.map((shift) => (
                <View
                    key={shift.id}
                    style={isRightAligned ? styles.rightAligned : styles.leftAligned}
                >
                    <AppText variant="secondary" style={styles.times}>
                        {formatShiftTimes(shift, organization.timeZone)}
                    </AppText>
                    <SyncBadge record={shift} />
                </View>
            ))}
            {status?.tone && <StatusIndicator {...status} />}
            {status && !status.tone && (
                <AppText variant="caption" numberOfLines={2}>
                    {status.label}
                </AppText>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    summary: { flexShrink: 1 },
    leftAligned: { alignItems: 'flex-start' },
    rightAligned: { alignItems: 'flex-end' },
    rowEnd: { alignItems: 'flex-end', maxWidth: '55%' },
    times: { color: colors.primaryText },
});

export default AttendanceDaySummary;
