// One employee's attendance, a month at a time, starting at `initialDate` or today.
import { useMemo, useState } from 'react';

import { addCalendarMonths, getMonthEnd, getMonthStart } from '@firmstead/domain/dates';
import { summarizeAttendanceDays } from '@firmstead/domain/hr/attendanceGrid';
import { sumWorkedMinutes } from '@firmstead/domain/hr/shifts';
import { useOpenDialog } from '../../context/DialogContext';
import { useSession } from '../../hooks/useSession';
import { formatDate } from '../../utils/dateDisplay';
import DateStepper from '../ui/DateStepper';
import HintRow from '../ui/HintRow';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';
import MetricPanel from '../ui/MetricPanel';
import AttendanceDayDialog from './AttendanceDayDialog';
import AttendanceDaySummary from './AttendanceDaySummary';
import { formatElapsedTime, formatHourTotal, UNKNOWN_COUNT_TEXT } from './hrFormat';
import { useAttendanceRows } from './useAttendanceRows';

const getDaySubtitle = ({ shifts, leaveRequest }) => {
    const workedMinutes = sumWorkedMinutes(shifts);
    return workedMinutes > 0 ? formatElapsedTime(workedMinutes) : leaveRequest?.typeName;
};

const AttendanceHistory = ({ employee, initialDate }) => {
    const { today, organization } = useSession();
    const openDialog = useOpenDialog();
    const [from, setFrom] = useState(getMonthStart(initialDate ?? today));
    const employees = useMemo(() => [employee], [employee]);
    const { rows, hasAllShifts, ...loadState } = useAttendanceRows(employees, {
        from,
        to: getMonthEnd(from),
        employeeId: employee.id,
    });

    const days = rows
        .flatMap((row) => row.days)
        .filter(({ date, status }) => status !== 'not_due' && date <= today)
        .reverse();
    const { presentCount, onLeaveCount, absentCount } = summarizeAttendanceDays(days);
    const metrics = [
        {
            label: 'Hours',
            value: formatHourTotal(sumWorkedMinutes(days.flatMap(({ shifts }) => shifts))),
        },
        { label: 'Present', value: presentCount },
        { label: 'On leave', value: onLeaveCount },
        { label: 'Not in', value: hasAllShifts ? absentCount : UNKNOWN_COUNT_TEXT },
    ];

    return (
        <>
            <DateStepper
                label={formatDate(from, 'MMMM yyyy')}
                unitName="month"
                onStep={(step) => setFrom(addCalendarMonths(from, step))}
            />
            <LoadBoundary loadState={loadState}>
                <MetricPanel metrics={metrics} minColumnWidth={125} />
                <ListSection>
                    {days.map((day) => (
                        <ListRow
                            key={day.date}
                            title={formatDate(day.date, 'EEE d MMM')}
                            subtitle={getDaySubtitle(day)}
                            trailing={
                                <AttendanceDaySummary
                                    day={day}
                                    organization={organization}
                                    isRightAligned
                                />
                            }
                            onPress={() => openDialog(AttendanceDayDialog, { employee, day })}
                        />
                    ))}
                    {days.length === 0 && <HintRow text="No attendance in this month." />}
                </ListSection>
            </LoadBoundary>
        </>
    );
};

export default AttendanceHistory;
