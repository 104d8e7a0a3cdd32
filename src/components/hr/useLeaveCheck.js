import { findLeaveViolation } from '@firmstead/domain/hr/leaveRules';
import { listWorkingDates } from '@firmstead/domain/hr/workCalendar';
import { useLeaveData } from './useLeaveData';

/**
 * Checks an unsaved `request` against stored data. Returns { errorMessage } or { dayCount }, and
 * neither until its fields are filled in and that data is available. The server checks it again.
 */
export const useLeaveCheck = (request) => {
    const { leaveData, isLoading, error } = useLeaveData(request.employeeId);
    const isComplete =
        request.start && request.end && leaveData.types.some(({ id }) => id === request.typeId);
    if (!isComplete || isLoading || error) {
        return {};
    }
    const violation = findLeaveViolation(request, leaveData);
    return violation
        ? { errorMessage: violation.fieldErrors.end }
        : { dayCount: listWorkingDates(request, leaveData.calendar).length };
};
