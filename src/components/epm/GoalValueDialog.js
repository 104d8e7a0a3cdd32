// Changes only a goal's current value. It opens with that value selected and the keyboard up.
import RecordFormDialog from '../records/RecordFormDialog';
import NumberInputField from '../ui/NumberInputField';
import { formatGoalValue } from './goalDisplay';

const EMPTY_VALUES = { current: 0 };

const GoalValueDialog = ({ record: goal, onClose }) => (
    <RecordFormDialog
        resourceName="goals"
        record={goal}
        emptyValues={EMPTY_VALUES}
        title={goal.title}
        confirmation="Goal updated"
        onClose={onClose}
    >
        <NumberInputField
            name="current"
            label="Current value"
            hint={`The target is ${formatGoalValue(goal.target, goal.unit)}.`}
            isSigned
            autoFocus
        />
    </RecordFormDialog>
);

export default GoalValueDialog;
