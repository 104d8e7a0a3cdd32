// The manager's attendance grid. The route's `view` param is 'day', 'week' or 'missed-clock-outs'.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { addCalendarDays, parseCalendarDate, serializeCalendarDate } from '@firmstead/domain/dates';
import { buildShiftTimestamps } from '@firmstead/domain/hr/shifts';
import { getWeekRange } from '@firmstead/domain/hr/workCalendar';
import AttendanceGrid from '../../components/hr/AttendanceGrid';
import AttendanceMetrics from '../../components/hr/AttendanceMetrics';
import { formatDateRange } from '../../components/hr/hrFormat';
import MissedClockOutList from '../../components/hr/MissedClockOutList';
import { DEFAULT_SHIFT_TIMES } from '../../components/hr/ShiftFormDialog';
import ListControls from '../../components/records/ListControls';
import TransferMenu from '../../components/records/TransferMenu';
import DateStepper from '../../components/ui/DateStepper';
import EmptyListMessage from '../../components/ui/EmptyListMessage';
import ListPane from '../../components/ui/ListPane';
import LoadBoundary from '../../components/ui/LoadBoundary';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ToolbarAction from '../../components/ui/ToolbarAction';
import { useDevice } from '../../context/DeviceContext';
import { useOpenDialog } from '../../context/DialogContext';
import { usePermission } from '../../hooks/usePermission';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { formatDate } from '../../utils/dateDisplay';
import { convertLabelsToOptions } from '../../utils/options';

const VIEWS = convertLabelsToOptions({
    day: 'Day',
    week: 'Week',
    'missed-clock-outs': 'No clock-out',
});

const PeriodStepper = ({ date, range: { from, to }, onChange }) => {
    const { DateTimePickerDialog } = useDevice();
    const { today } = useSession();
    const openDialog = useOpenDialog();
    const isWeek = from !== to;

    const openDatePicker = () =>
        openDialog(DateTimePickerDialog, {
            title: 'Go to date',
            mode: 'date',
            value: parseCalendarDate(date),
            onSelect: (dateObject) => onChange(serializeCalendarDate(dateObject)),
        });

    return (
        <DateStepper
            label={
                isWeek
                    ? formatDateRange({ start: from, end: to }, today)
                    : formatDate(date, 'EEE d MMM yyyy')
            }
            unitName={isWeek ? 'week' : 'day'}
            onStep={(step) => onChange(addCalendarDays(date, isWeek ? step * 7 : step))}
            onPress={openDatePicker}
        />
    );
};

const AttendanceScreen = ({ navigation, route }) => {
    const { organization, timeZone, today } = useSession();
    const { isCompact } = useWindowSizeClass();
    const { openRoute, openRecordForm } = useRecordNavigation();
    const canRecord = usePermission('attendance.create');
    const { records: employees, ...loadState } = useCompleteRecordList('employees');
    const [date, setDate] = useState(today);
    const [search, setSearch] = useState('');

    const view = route.params?.view ?? (isCompact ? 'day' : 'week');
    const hasGrid = view !== 'missed-clock-outs';
    const range = view === 'week' ? getWeekRange(date, organization) : { from: date, to: date };

    const addShift = () =>
        openRecordForm('attendance', {
            initialValues:
                hasGrid && date < today
                    ? buildShiftTimestamps({ date, ...DEFAULT_SHIFT_TIMES }, timeZone)
                    : undefined,
            onSaved: (shift) => setDate(shift.date),
        });

    const actions = (
        <>
            <TransferMenu
                resourceName="attendance"
                query={{ ...(hasGrid ? range : { isClockOutMissed: true }), search }}
            />
            <ToolbarAction
                icon="table-clock"
                label="Timesheet"
                onPress={() => openRoute('Timesheet')}
            />
            {canRecord && (
                <ToolbarAction icon="plus" label="Add shift" variant="primary" onPress={addShift} />
            )}
        </>
    );
    const controls = (
        <>
            {hasGrid && <PeriodStepper date={date} range={range} onChange={setDate} />}
            <ListControls
                searchPlaceholder="Search employees"
                search={search}
                onSearchChange={setSearch}
                views={VIEWS}
                view={view}
                onViewChange={(value) => navigation.setParams({ view: value })}
                isNarrow={isCompact}
            />
            {hasGrid && employees.length > 0 && (
                <View style={styles.metrics}>
                    <AttendanceMetrics
                        employees={employees}
                        date={view === 'week' ? today : date}
                    />
                </View>
            )}
        </>
    );
    const emptyMessage = search ? (
        <EmptyListMessage icon="magnify" message="Nothing matches. Try another search." />
    ) : (
        <EmptyListMessage
            message="Nobody was employed on these dates."
            actionLabel="Add employee"
            onAction={canRecord && (() => openRecordForm('employees'))}
        />
    );

    return (
        <ScreenLayout title="Attendance" actions={actions}>
            <ListPane controls={controls} isNarrow={isCompact}>
                {hasGrid ? (
                    <LoadBoundary loadState={loadState}>
                        <AttendanceGrid
                            employees={employees}
                            search={search}
                            {...range}
                            emptyMessage={emptyMessage}
                        />
                    </LoadBoundary>
                ) : (
                    <MissedClockOutList search={search} />
                )}
            </ListPane>
        </ScreenLayout>
    );
};

const styles = StyleSheet.create({
    metrics: { width: '100%' },
});

export default AttendanceScreen;
