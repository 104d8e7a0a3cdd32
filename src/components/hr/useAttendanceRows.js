import { useMemo } from 'react';

import { buildAttendanceRows } from '@firmstead/domain/hr/attendanceGrid';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { useSession } from '../../hooks/useSession';
import { combineLoadStates } from '../../utils/loadStates';
import { useWorkCalendar } from './useWorkCalendar';

/**
 * Returns the `rows` of buildAttendanceRows for `employees`, the `calendar`, `hasAllShifts` and
 * their load state. `employeeId` or `employeeIds` limits what is loaded.
 */
export const useAttendanceRows = (employees, { from, to, employeeId, employeeIds }) => {
    const { today } = useSession();
    const query = { from, to, employeeId };
    const shifts = useCompleteRecordList('attendance', { ...query, employeeIds, sort: 'clockIn' });
    const leave = useCompleteRecordList('leave-requests', { ...query, status: ['approved'] });
    const { calendar, ...calendarLoadState } = useWorkCalendar();
    const hasAllShifts = shifts.isLoaded;

    const rows = useMemo(
        () =>
            buildAttendanceRows(
                { from, to, today },
                {
                    employees,
                    shifts: shifts.records,
                    approvedLeave: leave.records,
                    calendar,
                    hasAllShifts,
                },
            ),
        [from, to, today, employees, shifts.records, leave.records, calendar, hasAllShifts],
    );
    return { ...combineLoadStates(shifts, leave, calendarLoadState), rows, calendar, hasAllShifts };
};
