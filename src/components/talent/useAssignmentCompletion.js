import { useDevice } from '../../context/DeviceContext';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { showWriteConfirmation } from '../../utils/confirmations';

/** Returns `toggleCompletion(assignment)`, which may throw a RequestError. */
export const useAssignmentCompletion = () => {
    const { clock } = useDevice();
    const { updateRecord } = useRecordWrites('assignments');

    return async (assignment) => {
        const completedAt = assignment.completedAt ? null : clock.getNow().toISOString();
        const result = await updateRecord(assignment, { completedAt });
        showWriteConfirmation(completedAt ? 'Marked complete' : 'Marked as to do', result);
    };
};
