import { useReferencedRecord } from '../../hooks/useRecord';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { combineLoadStates } from '../../utils/loadStates';
import { useWorkCalendar } from './useWorkCalendar';

/**
 * Returns the `leaveData` that the domain's balances and rules take, with its load state. It comes
 * from stored records, so it works offline and includes pending writes.
 */
export const useLeaveData = (employeeId) => {
    const employee = useReferencedRecord('employees', employeeId);
    const requests = useCompleteRecordList('leave-requests', { employeeId });
    const adjustments = useCompleteRecordList('leave-adjustments', { employeeId });
    const types = useCompleteRecordList('leave-types');
    const workCalendar = useWorkCalendar();
    return {
        ...combineLoadStates(requests, adjustments, types, workCalendar),
        leaveData: {
            employee: employee ?? { id: employeeId },
            requests: requests.records,
            adjustments: adjustments.records,
            types: types.records,
            calendar: workCalendar.calendar,
        },
    };
};
