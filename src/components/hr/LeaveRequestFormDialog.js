// Requests leave for `initialValues.employeeId`, or edits a request.
import { useWatch } from 'react-hook-form';

import { useReferencedRecord } from '../../hooks/useRecord';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useStoredRecords } from '../../hooks/useRecordList';
import { useSession } from '../../hooks/useSession';
import { showWriteConfirmation } from '../../utils/confirmations';
import FormDialog from '../ui/FormDialog';
import TextInputField from '../ui/TextInputField';
import LeaveDateFields from './LeaveDateFields';
import LeaveTypeField from './LeaveTypeField';
import { useLeaveCheck } from './useLeaveCheck';

const LeaveRequestFormDialog = ({ onSaved, onClose, ...formOptions }) => {
    const { record } = formOptions;
    const { membership } = useSession();
    const [firstType] = useStoredRecords('leave-types');
    const form = useRecordForm({
        ...formOptions,
        resourceName: 'leave-requests',
        emptyValues: { typeId: firstType?.id, start: null, end: null, note: '' },
        onSaved: (result) => {
            showWriteConfirmation('Leave request saved', result);
            onClose();
            onSaved?.(result.record);
        },
    });
    const request = { ...record, ...useWatch({ control: form.methods.control }) };
    const employee = useReferencedRecord('employees', request.employeeId);
    const check = useLeaveCheck(request);
    const isOwnNewRequest = !record && request.employeeId === membership.employeeId;

    return (
        <FormDialog
            form={form}
            title={isOwnNewRequest || !employee ? 'Request leave' : `Leave for ${employee.name}`}
            submitLabel={isOwnNewRequest ? 'Send request' : 'Save'}
            isSubmitDisabled={Boolean(check.errorMessage)}
            onClose={onClose}
        >
            <LeaveTypeField request={request} />
            <LeaveDateFields check={check} />
            <TextInputField name="note" label="Note" multiline />
        </FormDialog>
    );
};

export default LeaveRequestFormDialog;
