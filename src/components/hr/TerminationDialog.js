import { useSession } from '../../hooks/useSession';
import RecordFormDialog from '../records/RecordFormDialog';
import DateInputField from '../ui/DateInputField';

const TerminationDialog = ({ employee, onClose }) => {
    const { today } = useSession();
    return (
        <RecordFormDialog
            resourceName="employees"
            record={employee}
            initialValues={{ endDate: today }}
            title={`Terminate ${employee.name}?`}
            message="After their last day they can’t open this firm, and any later leave is cancelled. Their history stays."
            submitLabel="Terminate"
            isDestructive
            confirmation="Last day saved"
            onClose={onClose}
        >
            <DateInputField name="endDate" label="Last day" />
        </RecordFormDialog>
    );
};

export default TerminationDialog;
