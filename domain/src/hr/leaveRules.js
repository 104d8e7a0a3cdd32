// The rules of a leave request. The form applies them to stored data, and the server under its lock.
import { countDaysBetween } from '../dates.js';
import { RuleViolationError } from '../errors.js';
import { formatCount } from '../text.js';
import { calculateLeaveBalance, countDatesInYear } from './leaveBalances.js';
import { getCalendarYear, listWorkingDates } from './workCalendar.js';

const MAX_LEAVE_SPAN_DAYS = 731;

const NEXT_STATUSES = {
    pending: ['pending', 'approved', 'rejected', 'cancelled'],
    approved: ['approved', 'cancelled'],
    rejected: [],
    cancelled: [],
};

const createViolation = (code, message, userMessage) =>
    new RuleViolationError(code, message, { end: userMessage });

const findRangeViolation = ({ start, end }, { endDate }) => {
    if (end < start) {
        return createViolation(
            'leave_end_before_start',
            `end ${end} precedes start ${start}`,
            'The last day can’t be before the first day.',
        );
    }
    if (countDaysBetween(start, end) >= MAX_LEAVE_SPAN_DAYS) {
        return createViolation(
            'leave_too_long',
            `start ${start} to end ${end} exceeds ${MAX_LEAVE_SPAN_DAYS} days`,
            'One request can cover at most two years.',
        );
    }
    if (endDate && end > endDate) {
        return createViolation(
            'leave_after_employment',
            `end ${end} is after the employee's endDate ${endDate}`,
            'That’s after the last day of employment.',
        );
    }
    return undefined;
};

const findOverlapViolation = ({ start, end }, requests) => {
    const overlappingRequest = requests.find(
        (other) => other.status === 'approved' && other.start <= end && other.end >= start,
    );
    return (
        overlappingRequest &&
        createViolation(
            'leave_overlap',
            `start ${start} to end ${end} overlaps approved request ${overlappingRequest.id}`,
            'These dates overlap leave that’s already approved.',
        )
    );
};

const findDayCountViolation = (request, leaveData) => {
    const dates = listWorkingDates(request, leaveData.calendar);
    if (dates.length === 0) {
        return createViolation(
            'leave_without_working_days',
            `start ${request.start} to end ${request.end} has no working day`,
            'There’s no working day in these dates.',
        );
    }
    const type = leaveData.types.find(({ id }) => id === request.typeId);
    const years = [...new Set(dates.map(getCalendarYear))];
    for (const year of years) {
        const dayCount = countDatesInYear(dates, year);
        const { remainingDays } = calculateLeaveBalance(type, year, leaveData);
        if (remainingDays !== null && dayCount > remainingDays) {
            const yearText = years.length > 1 ? ` in ${year}` : '';
            return createViolation(
                'leave_exceeds_balance',
                `days ${dayCount} exceeds the ${year} balance ${remainingDays}`,
                `That’s ${formatCount(dayCount, 'working day')}${yearText}, but the balance is ${formatCount(remainingDays, 'day')}.`,
            );
        }
    }
    return undefined;
};

/**
 * Returns the RuleViolationError for `request`, or undefined.
 * `leaveData` is that of leaveBalances.js with the `employee`; its `types` hold `request.typeId`.
 */
export const findLeaveViolation = (request, leaveData) => {
    const requests = leaveData.requests.filter(({ id }) => id !== request.id);
    return (
        findRangeViolation(request, leaveData.employee) ??
        findOverlapViolation(request, requests) ??
        findDayCountViolation(request, { ...leaveData, requests })
    );
};

/** Rejected and cancelled requests are final. */
export const isLeaveFinal = ({ status }) => NEXT_STATUSES[status].length === 0;

/** An edit that keeps the status passes the current one as `nextStatus`. */
export const assertLeaveTransition = ({ status }, nextStatus) => {
    if (!NEXT_STATUSES[status].includes(nextStatus)) {
        throw new RuleViolationError(
            'invalid_leave_transition',
            `a request with status ${status} cannot be saved with status ${nextStatus}`,
            { status: `This request has already been ${status}.` },
        );
    }
};

/** Once approved leave has begun, only a manager can give its days back. */
export const hasApprovedLeaveStarted = ({ status, start }, today) =>
    status === 'approved' && start <= today;

/** Returns the changes that end `request` on an employee's `endDate`. */
export const truncateLeave = (request, endDate) => {
    const workingDates = request.workingDates.filter((date) => date <= endDate);
    return workingDates.length === 0 ? { status: 'cancelled' } : { end: endDate, workingDates };
};
