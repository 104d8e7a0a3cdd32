import RecordFormDialog from '../records/RecordFormDialog';
import RecordSelectField from '../records/RecordSelectField';
import RichTextField from '../rich-text/RichTextField';

const EMPTY_VALUES = { text: '' };

const StrategyFormDialog = (props) => (
    <RecordFormDialog resourceName="strategies" emptyValues={EMPTY_VALUES} {...props}>
        <RichTextField name="text" label="Strategy" placeholder="How will you reach this goal?" />
        {props.failedWrite?.method === 'POST' && (
            <RecordSelectField name="goalId" label="Goal" resourceName="goals" />
        )}
    </RecordFormDialog>
);

export default StrategyFormDialog;
