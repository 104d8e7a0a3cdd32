import { useDevice } from '../../context/DeviceContext';
import { useAction } from '../../hooks/useAction';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { showWriteConfirmation } from '../../utils/confirmations';

/** Returns { toggleCompletion, isRunning, errorMessage }. */
export const useAssignmentCompletion = () => {
    const { clock } = useDevice();
    const { updateRecord } = useRecordWrites('assignments');
    const { runAction, ...actionState } = useAction();

    const toggleCompletion = (assignment) =>
        runAction(async () => {
            const completedAt = assignment.completedAt ? null : clock.getNow().toISOString();
            const result = await updateRecord(assignment, { completedAt });
            showWriteConfirmation(completedAt ? 'Marked complete' : 'Marked as to do', result);
        });
    return { toggleCompletion, ...actionState };
};
