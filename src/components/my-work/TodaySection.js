// Whether the employee is clocked in, and for how long. `onOpenHistory` adds the History link.
import {
    calculateElapsedMinutes,
    isClockOutMissed,
    sumWorkedMinutes,
} from '@firmstead/domain/hr/shifts';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { useSession } from '../../hooks/useSession';
import { formatListDate, formatPastInstant } from '../../utils/dateDisplay';
import { formatElapsedTime } from '../hr/hrFormat';
import { getShiftsStatus } from '../hr/statuses';
import SyncBadge from '../sync/SyncBadge';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import LoadBoundary from '../ui/LoadBoundary';
import { useRecentShifts } from './useRecentShifts';

const describeToday = ({ shifts, openShift, now }, session) => {
    if (openShift) {
        return {
            shift: openShift,
            title: `Clocked in ${formatPastInstant(openShift.clockIn, session)}`,
            subtitle: `${formatElapsedTime(calculateElapsedMinutes(openShift.clockIn, now))} so far`,
        };
    }
    const endedShifts = shifts.filter(
        ({ clockOut }) => clockOut && getLocalDate(clockOut, session.timeZone) === session.today,
    );
    if (endedShifts.length > 0) {
        return {
            shift: endedShifts[0],
            title: `Clocked out ${formatPastInstant(endedShifts[0].clockOut, session)}`,
            subtitle: `${formatElapsedTime(sumWorkedMinutes(endedShifts))} worked`,
        };
    }
    return { title: 'Not clocked in yet' };
};

const TodaySection = ({ employeeId, isHiddenOnError, onOpenHistory }) => {
    const session = useSession();
    const recent = useRecentShifts(employeeId);
    if (isHiddenOnError && recent.error) {
        return null;
    }

    const { shift, title, subtitle } = describeToday(recent, session);
    const missedShift = recent.shifts.find((candidate) => isClockOutMissed(candidate, recent.now));
    const status =
        shift && !shift.syncStatus && getShiftsStatus([shift], recent.now, session.organization);
    const notes = [
        status &&
            shift.onSite === 'unknown' &&
            'Firmstead couldn’t tell whether you were on site. Your hours still count.',
        missedShift &&
            `You didn’t clock out on ${formatListDate(missedShift.date, session.today)}. Those hours count once HR corrects the shift.`,
    ];

    return (
        <ListSection
            title="Today"
            actionLabel="History"
            onAction={onOpenHistory}
            footnote={notes.filter(Boolean).join('\n') || undefined}
        >
            <LoadBoundary loadState={recent}>
                <ListRow
                    icon="clock-outline"
                    title={title}
                    subtitle={subtitle}
                    status={status}
                    badge={shift && <SyncBadge record={shift} />}
                />
            </LoadBoundary>
        </ListSection>
    );
};

export default TodaySection;
