import * as z from 'zod';

import { textSchema } from '@firmstead/domain/fields';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showWriteConfirmation } from '../../utils/confirmations';
import FormDialog from '../ui/FormDialog';
import TextInputField from '../ui/TextInputField';

// The API accepts a rejection without a reason; a person using the app has to give one.
const SCHEMA = z.object({ rejectionReason: textSchema });

const LeaveRejectionDialog = ({ request, onClose }) => {
    const { updateRecord } = useRecordWrites('leave-requests');
    const form = useValidatedForm({
        schema: SCHEMA,
        defaultValues: { rejectionReason: '' },
        onSubmit: async (values) => {
            const result = await updateRecord(request, { ...values, status: 'rejected' });
            showWriteConfirmation('Leave rejected', result);
            onClose();
        },
    });

    return (
        <FormDialog
            form={form}
            title="Reject this request?"
            message={`${request.employeeName} will see your reason.`}
            submitLabel="Reject"
            isDestructive
            onClose={onClose}
        >
            <TextInputField name="rejectionReason" label="Reason" multiline />
        </FormDialog>
    );
};

export default LeaveRejectionDialog;
