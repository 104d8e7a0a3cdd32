// How many of `employees` are in, on leave and absent on `date`.
import { summarizeAttendanceDays } from '@firmstead/domain/hr/attendanceGrid';
import { hasSite } from '@firmstead/domain/hr/siteCheck';
import { useSession } from '../../hooks/useSession';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import MetricPanel from '../ui/MetricPanel';
import { UNKNOWN_COUNT_TEXT } from './hrFormat';
import { useAttendanceRows } from './useAttendanceRows';

const AttendanceMetrics = ({ employees, date }) => {
    const { organization, today } = useSession();
    const { isCompact } = useWindowSizeClass();
    const { rows, hasAllShifts, isLoading, error } = useAttendanceRows(employees, {
        from: date,
        to: date,
    });
    const summary = summarizeAttendanceDays(rows.flatMap(({ days }) => days));

    // A compact window has room for "today" in one label only.
    const daySuffix = date === today ? ' today' : '';
    const wideDaySuffix = isCompact ? '' : daySuffix;
    const metrics = [
        [`${isCompact ? 'In' : 'Clocked in'}${daySuffix}`, summary.presentCount],
        ...(hasSite(organization) ? [[`On site${wideDaySuffix}`, summary.onSiteCount]] : []),
        [`On leave${wideDaySuffix}`, summary.onLeaveCount],
        [`Not in${wideDaySuffix}`, hasAllShifts ? summary.absentCount : UNKNOWN_COUNT_TEXT],
    ].map(([label, count]) => ({ label, value: isLoading || error ? UNKNOWN_COUNT_TEXT : count }));
    return <MetricPanel metrics={metrics} />;
};

export default AttendanceMetrics;
