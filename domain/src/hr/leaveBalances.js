// Balances per calendar year. `leaveData` is one employee's { requests, adjustments }, with the
// organization's { types, calendar }.
import { sumField } from '../objects.js';
import { getCalendarYear, listWorkingDates } from './workCalendar.js';

const roundDays = (days) => Math.round(days * 100) / 100;

/** The working dates are fixed at approval. Until then they follow the current `calendar`. */
export const getLeaveDates = (request, calendar) =>
    request.status !== 'pending' && request.workingDates
        ? request.workingDates
        : listWorkingDates(request, calendar);

export const countDatesInYear = (dates, year) =>
    dates.filter((date) => getCalendarYear(date) === year).length;

/** `remainingDays` is null for a type without `annualDays`, which has no cap. */
export const calculateLeaveBalance = (type, year, { requests, adjustments, calendar }) => {
    const countDays = (status) =>
        countDatesInYear(
            requests
                .filter((request) => request.typeId === type.id && request.status === status)
                .flatMap((request) => getLeaveDates(request, calendar)),
            year,
        );
    const yearAdjustments = adjustments.filter(
        (adjustment) => adjustment.typeId === type.id && adjustment.year === year,
    );
    const { annualDays } = type;
    const adjustmentDays = roundDays(sumField(yearAdjustments, 'days'));
    const approvedDays = countDays('approved');
    return {
        typeId: type.id,
        typeName: type.name,
        annualDays,
        adjustmentDays,
        approvedDays,
        pendingDays: countDays('pending'),
        remainingDays:
            annualDays === null ? null : roundDays(annualDays + adjustmentDays - approvedDays),
    };
};

export const calculateLeaveBalances = (year, leaveData) =>
    leaveData.types.map((type) => calculateLeaveBalance(type, year, leaveData));
