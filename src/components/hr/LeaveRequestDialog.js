// The leave form needs an employee's balances, so a manager who names nobody chooses one first.
import { ACTIVE_EMPLOYEES_QUERY } from '@firmstead/domain/hr/employees';
import { useOpenDialog } from '../../context/DialogContext';
import RecordSelectDialog from '../records/RecordSelectDialog';
import LeaveRequestFormDialog from './LeaveRequestFormDialog';

const LeaveRequestDialog = (props) => {
    const openDialog = useOpenDialog();
    const { record, initialValues, failedWrite, onSaved, onClose } = props;

    if (record || failedWrite || initialValues?.employeeId) {
        return <LeaveRequestFormDialog {...props} />;
    }
    return (
        <RecordSelectDialog
            title="Whose leave is it?"
            resourceName="employees"
            query={ACTIVE_EMPLOYEES_QUERY}
            addLabel="Add employee"
            onSelect={(employeeId) =>
                openDialog(LeaveRequestFormDialog, { initialValues: { employeeId }, onSaved })
            }
            onClose={onClose}
        />
    );
};

export default LeaveRequestDialog;
