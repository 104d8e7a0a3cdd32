// Rows of buildAttendanceRows with a column for each of `dates`.
import isEqual from 'fast-deep-equal';
import { memo, useMemo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { useOpenDialog } from '../../context/DialogContext';
import { useFontScale } from '../../hooks/useFontScale';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/dateDisplay';
import NameCell from '../records/NameCell';
import AppText from '../ui/AppText';
import FrozenColumnList from '../ui/FrozenColumnList';
import FrozenColumnRow from '../ui/FrozenColumnRow';
import GridCell from '../ui/GridCell';
import LoadBoundary from '../ui/LoadBoundary';
import AttendanceDayDialog from './AttendanceDayDialog';
import AttendanceDaySummary from './AttendanceDaySummary';
import { formatHourTotal, formatShiftTimes } from './hrFormat';
import { getDayStatus } from './statuses';

const DAY_COLUMN_WIDTH = 100;
const HOURS_COLUMN_WIDTH = 72;

const DayCell = ({ employee, day, organization }) => {
    const openDialog = useOpenDialog();
    const labelParts = [
        employee.name,
        formatDate(day.date, 'EEEE d MMMM'),
        ...day.shifts.map((shift) => formatShiftTimes(shift, organization.timeZone)),
        getDayStatus(day, useDevice().clock.getNow(), organization)?.label,
    ];
    return (
        <Pressable
            role="button"
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={() => openDialog(AttendanceDayDialog, { employee, day })}
            style={({ pressed }) => [styles.cell, styles.dayCell, pressed && styles.pressed]}
        >
            <AttendanceDaySummary day={day} organization={organization} />
        </Pressable>
    );
};

const EmployeeCell = ({ employee, hasAvatar, onPress }) => (
    <Pressable
        role="link"
        onPress={onPress}
        style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
        {hasAvatar ? (
            <NameCell name={employee.name} subtitle={employee.jobTitle} />
        ) : (
            <AppText variant="emphasis" numberOfLines={2} style={styles.name}>
                {employee.name}
            </AppText>
        )}
    </Pressable>
);

const AttendanceRow = ({ row: { employee, days, workedMinutes }, dates }) => {
    const { organization } = useSession();
    const { isExpanded } = useWindowSizeClass();
    const fontScale = useFontScale();
    const { getRecordLink } = useRecordNavigation();
    return (
        <FrozenColumnRow
            frozenCell={
                <EmployeeCell
                    employee={employee}
                    hasAvatar={isExpanded && fontScale <= 1}
                    onPress={getRecordLink('employees', employee.id)}
                />
            }
            cells={[
                ...days
                    .filter(({ date }) => dates.includes(date))
                    .map((day) => (
                        <DayCell employee={employee} day={day} organization={organization} />
                    )),
                <GridCell
                    text={workedMinutes > 0 ? formatHourTotal(workedMinutes) : ''}
                    isNumeric
                />,
            ]}
        />
    );
};

// In a large firm, each search keystroke builds the rows again, so the props are compared by value.
const MemoizedAttendanceRow = memo(AttendanceRow, isEqual);

const buildColumns = (dates, fontScale) => [
    { title: 'Employee' },
    ...dates.map((date) => ({
        title: formatDate(date, 'EEE d'),
        width: DAY_COLUMN_WIDTH * fontScale,
    })),
    { title: 'Hours', width: HOURS_COLUMN_WIDTH * fontScale, isNumeric: true },
];

const AttendanceTable = ({ rows, dates, loadState, emptyMessage }) => {
    const fontScale = useFontScale();
    // New `columns` render every row, so they depend on the values of `dates`, not on its identity.
    const datesKey = dates.join();
    const columns = useMemo(
        () => buildColumns(datesKey.split(','), fontScale),
        [datesKey, fontScale],
    );
    return (
        <LoadBoundary loadState={loadState}>
            {rows.length === 0 ? (
                emptyMessage
            ) : (
                <FrozenColumnList
                    columns={columns}
                    rows={rows}
                    renderRow={(row) => <MemoizedAttendanceRow row={row} dates={dates} />}
                    loadState={loadState}
                />
            )}
        </LoadBoundary>
    );
};

const styles = StyleSheet.create({
    cell: {
        alignItems: 'center',
        flexDirection: 'row',
        flexGrow: 1,
        gap: spacing.md,
        minHeight: 60,
        paddingLeft: spacing.md,
        paddingVertical: spacing.sm,
    },
    // The longest status extends into the next column's padding.
    dayCell: { marginRight: -spacing.sm },
    name: { flexShrink: 1 },
    pressed: { opacity: 0.6 },
});

export default AttendanceTable;
