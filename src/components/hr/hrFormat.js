// Durations, date ranges and scores as text for the user.
import { calculateAverageScore, getCycleProgress } from '@firmstead/domain/hr/reviews';
import { formatDate, formatListDate, formatTime } from '../../utils/dateDisplay';
import { formatNumber } from '../../utils/numberFormat';

export const UNKNOWN_COUNT_TEXT = '–';

const SCORE_LABELS = {
    1: 'Well below expectations',
    2: 'Below expectations',
    3: 'Meets expectations',
    4: 'Above expectations',
    5: 'Outstanding',
};

/** Gives "36:05". */
export const formatHourTotal = (minutes) =>
    `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** Gives "44 min", "1 h" or "1 h 44 min". */
export const formatElapsedTime = (minutes) => {
    if (minutes < 60) {
        return `${minutes} min`;
    }
    const hoursText = `${Math.floor(minutes / 60)} h`;
    return minutes % 60 === 0 ? hoursText : `${hoursText} ${minutes % 60} min`;
};

export const formatDayCount = (days) =>
    `${formatNumber(days)} ${Math.abs(days) === 1 ? 'day' : 'days'}`;

/** Gives "8:02–17:10", or "8:02–" without a clock-out. */
export const formatShiftTimes = ({ clockIn, clockOut }, timeZone) =>
    `${formatTime(clockIn, timeZone)}–${clockOut ? formatTime(clockOut, timeZone) : ''}`;

/** Gives "11 Jan", "11–13 Jan" or "28 Dec 2026 – 5 Jan 2027". */
export const formatDateRange = ({ start, end }, today) => {
    if (start.slice(0, 4) !== end.slice(0, 4)) {
        return `${formatDate(start)} – ${formatDate(end)}`;
    }
    const endText = formatListDate(end, today);
    if (start.slice(0, 7) !== end.slice(0, 7)) {
        return `${formatDate(start, 'd MMM')} – ${endText}`;
    }
    return start === end ? endText : `${formatDate(start, 'd')}–${endText}`;
};

export const describeScore = (score) => SCORE_LABELS[score] ?? 'Not scored yet';

/** Gives "3.8 of 5", or undefined without scores. */
export const formatAverageScore = ({ scores }) => {
    const averageScore = calculateAverageScore(scores);
    return averageScore ? `${formatNumber(averageScore)} of 5` : undefined;
};

/** Names an ISO `weekday`. 1 January 2024 was a Monday. */
export const formatWeekday = (weekday, pattern) => formatDate(`2024-01-0${weekday}`, pattern);

export const formatCycleProgress = (cycle) => {
    const { writtenCount, reviewCount } = getCycleProgress(cycle);
    return reviewCount > 0 ? `${writtenCount} of ${reviewCount} written` : 'No reviews yet';
};
