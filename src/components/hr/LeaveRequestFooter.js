// A request's next step: a manager rejects or approves it, and `onCancel` withdraws it.
import { useOpenDialog } from '../../context/DialogContext';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { useSession } from '../../hooks/useSession';
import { showWriteConfirmation } from '../../utils/confirmations';
import FooterBar from '../ui/FooterBar';
import LeaveRejectionDialog from './LeaveRejectionDialog';

const LeaveRequestFooter = ({ request, onCancel }) => {
    const { membership } = useSession();
    const { updateRecord } = useRecordWrites('leave-requests');
    const { runAction, isRunning, errorMessage } = useAction();
    const openDialog = useOpenDialog();
    const isManager = usePermission('leave-requests.update');

    // An admin always exists to approve HR's own leave. For an admin's own, the server decides.
    const needsOtherApprover =
        request.employeeId === membership.employeeId && membership.role !== 'admin';
    // While the approval is being sent, its pending write already shows the request as approved.
    const isUndecided = request.status === 'pending' || isRunning;
    const canDecide = isUndecided && isManager && !needsOtherApprover;

    const approveRequest = async () =>
        showWriteConfirmation(
            'Leave approved',
            await updateRecord(request, { status: 'approved' }),
        );
    const decisionActions = [
        {
            label: 'Reject',
            variant: 'secondary',
            isDisabled: isRunning,
            onPress: () => openDialog(LeaveRejectionDialog, { request }),
        },
        { label: 'Approve', isBusy: isRunning, onPress: () => runAction(approveRequest) },
    ];
    const cancelAction = onCancel && {
        label: 'Cancel leave',
        variant: 'secondary',
        onPress: onCancel,
    };

    return (
        <FooterBar
            hint={isUndecided && !canDecide && 'Waiting for a manager to decide.'}
            errorMessage={errorMessage}
            actions={canDecide ? decisionActions : [cancelAction]}
        />
    );
};

export default LeaveRequestFooter;
