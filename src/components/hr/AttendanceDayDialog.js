// One employee's day: its shifts and leave. A manager adds, corrects and deletes shifts from here.
import { ScrollView, StyleSheet, View } from 'react-native';

import { buildShiftTimestamps, sumWorkedMinutes } from '@firmstead/domain/hr/shifts';
import { useDevice } from '../../context/DeviceContext';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useHistoryMenuItem } from '../../hooks/useTransferMenuItems';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { spacing } from '../../theme/tokens';
import { formatDate, formatPastInstant, formatTime } from '../../utils/dateDisplay';
import SyncBadge from '../sync/SyncBadge';
import DialogLayout from '../ui/DialogLayout';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import ToolbarButton from '../ui/ToolbarButton';
import { formatDateRange, formatElapsedTime, formatShiftTimes } from './hrFormat';
import { DEFAULT_SHIFT_TIMES } from './ShiftFormDialog';
import { getShiftsStatus } from './statuses';

const ShiftRow = ({ shift, onCorrect, onClose }) => {
    const { clock } = useDevice();
    const { isCompact } = useWindowSizeClass();
    const { organization, timeZone, today } = useSession();
    const deleteItem = useDeleteMenuItem('attendance', shift, onClose, {
        message: `${shift.employeeName}’s shift from ${formatTime(shift.clockIn, timeZone)} on ${formatDate(shift.date)} will be deleted for everyone.`,
    });
    const historyItem = useHistoryMenuItem('attendance', shift);
    const openHistory = () => {
        onClose();
        historyItem.onPress();
    };
    const details = [
        shift.clockOut && formatElapsedTime(sumWorkedMinutes([shift])),
        shift.receivedLateAt &&
            `Sent late: received ${formatPastInstant(shift.receivedLateAt, { timeZone, today })}`,
        shift.correctionReason && `Corrected: ${shift.correctionReason}`,
    ];
    return (
        <View style={!isCompact && styles.wideShift}>
            <ListRow
                title={formatShiftTimes(shift, timeZone)}
                subtitle={details.filter(Boolean).join('\n')}
                status={getShiftsStatus([shift], clock.getNow(), organization)}
                badge={<SyncBadge record={shift} />}
                style={isCompact ? styles.compactRow : styles.wideRow}
            />
            <View style={styles.buttons}>
                <ToolbarButton {...historyItem} onPress={openHistory} />
                {deleteItem && (
                    <>
                        <ToolbarButton
                            icon="pencil-outline"
                            label="Correct shift"
                            onPress={onCorrect}
                        />
                        <ToolbarButton
                            icon={deleteItem.icon}
                            label="Delete shift"
                            onPress={deleteItem.onPress}
                        />
                    </>
                )}
            </View>
        </View>
    );
};

const AttendanceDayDialog = ({ employee, day, onClose }) => {
    const { timeZone, today } = useSession();
    const { getRecordLink, openRecordForm } = useRecordNavigation();
    const canAddShift = usePermission('attendance.create');
    const { date, shifts, leaveRequest, holiday } = day;

    const buildClosingHandler = (onPress) =>
        onPress &&
        (() => {
            onClose();
            onPress();
        });
    const addShift = () =>
        openRecordForm('attendance', {
            initialValues: {
                employeeId: employee.id,
                ...buildShiftTimestamps({ date, ...DEFAULT_SHIFT_TIMES }, timeZone),
            },
        });
    const openEmployee = buildClosingHandler(getRecordLink('employees', employee.id));

    return (
        <DialogLayout
            title={formatDate(date, 'EEEE, d MMMM yyyy')}
            actions={[
                { label: 'Close', variant: 'secondary', onPress: onClose },
                canAddShift &&
                    date <= today && { label: 'Add shift', onPress: buildClosingHandler(addShift) },
            ]}
            onDismiss={onClose}
        >
            <ScrollView>
                <ListSection>
                    <ListRow icon="account-outline" title={employee.name} onPress={openEmployee} />
                    {holiday && <ListRow icon="flag-outline" title={holiday.name} />}
                    {leaveRequest && (
                        <ListRow
                            icon="calendar-blank-outline"
                            title={leaveRequest.typeName}
                            subtitle={formatDateRange(leaveRequest, today)}
                            onPress={buildClosingHandler(
                                getRecordLink('leave-requests', leaveRequest.id),
                            )}
                        />
                    )}
                    {shifts.map((shift) => (
                        <ShiftRow
                            key={shift.id}
                            shift={shift}
                            onCorrect={buildClosingHandler(() =>
                                openRecordForm('attendance', { record: shift }),
                            )}
                            onClose={onClose}
                        />
                    ))}
                    {shifts.length === 0 && (
                        <ListRow icon="clock-outline" title="No shift recorded" />
                    )}
                </ListSection>
            </ScrollView>
        </DialogLayout>
    );
};

const styles = StyleSheet.create({
    wideShift: { alignItems: 'center', flexDirection: 'row' },
    wideRow: { flex: 1, paddingRight: spacing.xs },
    compactRow: { paddingBottom: 0 },
    buttons: { flexDirection: 'row', justifyContent: 'flex-end', paddingRight: spacing.xs },
});

export default AttendanceDayDialog;
