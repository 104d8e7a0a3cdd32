// Rows of buildAttendanceRows with a column for each of `dates`. It scrolls sideways when narrow.
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { useOpenDialog } from '../../context/DialogContext';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { sizes, spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/dateFormat';
import NameCell from '../records/NameCell';
import AppText from '../ui/AppText';
import LoadBoundary from '../ui/LoadBoundary';
import TableHeader from '../ui/TableHeader';
import TableRow from '../ui/TableRow';
import VirtualList from '../ui/VirtualList';
import AttendanceDayDialog from './AttendanceDayDialog';
import AttendanceDaySummary from './AttendanceDaySummary';
import { formatHours, formatShiftTimes } from './hrFormat';
import { getDayStatus } from './statuses';

// Both include the gaps between columns.
const MIN_DAY_WIDTH = 98;
const MIN_NAME_AND_HOURS_WIDTH = 200;

const DayCell = ({ employee, day, timeZone }) => {
    const openDialog = useOpenDialog();
    const labelParts = [
        employee.name,
        formatDate(day.date, 'EEEE d MMMM'),
        ...day.shifts.map((shift) => formatShiftTimes(shift, timeZone)),
        getDayStatus(day, useDevice().clock.getNow()).label,
    ];
    return (
        <Pressable
            role="button"
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={() => openDialog(AttendanceDayDialog, { employee, day })}
            style={({ pressed }) => [styles.cell, styles.dayCell, pressed && styles.pressed]}
        >
            <AttendanceDaySummary day={day} timeZone={timeZone} />
        </Pressable>
    );
};

const AttendanceTable = ({ rows, dates, loadState, emptyMessage }) => {
    const { timeZone } = useSession();
    const { isExpanded } = useWindowSizeClass();
    const { getRecordLink } = useRecordNavigation();

    const columns = [
        {
            title: 'Employee',
            flex: isExpanded ? 1.8 : 1.2,
            renderCell: ({ employee }) => (
                <Pressable
                    role="link"
                    onPress={getRecordLink('employees', employee.id)}
                    style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
                >
                    {isExpanded ? (
                        <NameCell name={employee.name} subtitle={employee.jobTitle} />
                    ) : (
                        <AppText variant="emphasis" numberOfLines={2} style={styles.name}>
                            {employee.name}
                        </AppText>
                    )}
                </Pressable>
            ),
        },
        ...dates.map((date) => ({
            title: formatDate(date, 'EEE d'),
            renderCell: ({ employee, days }) => (
                <DayCell
                    employee={employee}
                    day={days.find((day) => day.date === date)}
                    timeZone={timeZone}
                />
            ),
        })),
        {
            title: 'Hours',
            width: 52,
            isNumeric: true,
            renderCell: ({ workedMinutes }) =>
                workedMinutes > 0 ? formatHours(workedMinutes) : '',
        },
    ];

    return (
        <LoadBoundary loadState={loadState}>
            <ScrollView
                horizontal
                contentContainerStyle={styles.fill}
                keyboardShouldPersistTaps="handled"
            >
                <View
                    style={[
                        styles.fill,
                        { width: MIN_NAME_AND_HOURS_WIDTH + dates.length * MIN_DAY_WIDTH },
                    ]}
                >
                    {rows.length > 0 && <TableHeader columns={columns} />}
                    <VirtualList
                        rows={rows}
                        renderRow={(row) => <TableRow columns={columns} row={row} />}
                        loadState={loadState}
                        ListEmptyComponent={emptyMessage}
                    />
                </View>
            </ScrollView>
        </LoadBoundary>
    );
};

const styles = StyleSheet.create({
    fill: { flexGrow: 1 },
    cell: {
        alignItems: 'center',
        flex: 1,
        flexDirection: 'row',
        gap: spacing.md,
        minHeight: sizes.touchTarget,
    },
    // The longest status needs the gap after its column.
    dayCell: { marginRight: -spacing.md },
    name: { flexShrink: 1 },
    pressed: { opacity: 0.6 },
});

export default AttendanceTable;
