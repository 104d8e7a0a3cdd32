import { RECURRENCE_LABELS } from '@firmstead/domain/accounting/obligations';
import { convertLabelsToOptions } from '../../../utils/options';
import AttachmentField from '../../files/AttachmentField';
import RecordFormDialog from '../../records/RecordFormDialog';
import DateInputField from '../../ui/DateInputField';
import FieldRow from '../../ui/FieldRow';
import SelectInputField from '../../ui/SelectInputField';
import TextInputField from '../../ui/TextInputField';

const RECURRENCE_OPTIONS = convertLabelsToOptions(RECURRENCE_LABELS);

const EMPTY_VALUES = { title: '', dueDate: null, recurrence: 'none', attachmentId: null };

const ObligationFormDialog = (props) => (
    <RecordFormDialog resourceName="obligations" emptyValues={EMPTY_VALUES} {...props}>
        <TextInputField name="title" label="Title" />
        <FieldRow>
            <DateInputField name="dueDate" label="Due date" />
            <SelectInputField name="recurrence" label="Repeats" options={RECURRENCE_OPTIONS} />
        </FieldRow>
        <AttachmentField name="attachmentId" label="Document" ownerResource="obligations" />
    </RecordFormDialog>
);

export default ObligationFormDialog;
