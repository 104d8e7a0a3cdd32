import { isShiftOpen } from '@firmstead/domain/hr/shifts';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRecordList } from '../../hooks/useRecordList';

const RECENT_SHIFT_COUNT = 10;

/** Returns the employee's `shifts`, newest first, their `openShift`, `now`, and the load state. */
export const useRecentShifts = (employeeId) => {
    const now = useCurrentTime();
    const { records, ...loadState } = useRecordList('attendance', {
        employeeId,
        limit: RECENT_SHIFT_COUNT,
    });
    const shifts = records.slice(0, RECENT_SHIFT_COUNT);
    return {
        ...loadState,
        shifts,
        now,
        openShift: shifts.find((shift) => isShiftOpen(shift, now)),
    };
};
