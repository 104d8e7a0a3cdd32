import { useOpenDialog } from '../../context/DialogContext';
import { useSession } from '../../hooks/useSession';
import RecordFormDialog from '../records/RecordFormDialog';
import AmountInputField from '../ui/AmountInputField';
import DateInputField from '../ui/DateInputField';
import FieldRow from '../ui/FieldRow';
import SelectInputField from '../ui/SelectInputField';
import TextInputField from '../ui/TextInputField';
import CustomerSelectField from './CustomerSelectField';
import { DEAL_STAGE_OPTIONS } from './dealDisplay';
import DealInvoiceDialog from './DealInvoiceDialog';

const EMPTY_VALUES = { title: '', customerId: null, value: 0, stage: 'lead', expectedClose: null };

const DealFormDialog = ({ onSaved, ...props }) => {
    const { organization } = useSession();
    const openDialog = useOpenDialog();

    const handleSaved = (deal) => {
        onSaved?.(deal);
        if (deal.stage === 'won' && props.record?.stage !== 'won') {
            openDialog(DealInvoiceDialog, { deal });
        }
    };

    return (
        <RecordFormDialog
            resourceName="deals"
            emptyValues={EMPTY_VALUES}
            onSaved={handleSaved}
            {...props}
        >
            <TextInputField name="title" label="Title" />
            <CustomerSelectField />
            <FieldRow>
                <AmountInputField name="value" label={`Value, ${organization.currency}`} />
                <SelectInputField name="stage" label="Stage" options={DEAL_STAGE_OPTIONS} />
            </FieldRow>
            <DateInputField
                name="expectedClose"
                label="Expected close"
                placeholder="Not set"
                isClearable
            />
        </RecordFormDialog>
    );
};

export default DealFormDialog;
