import { ISO_WEEKDAYS } from '@firmstead/domain/hr/workCalendar';
import { useFormField } from '../../hooks/useFormField';
import { useSession } from '../../hooks/useSession';
import RecordFormDialog from '../records/RecordFormDialog';
import FieldLayout from '../ui/FieldLayout';
import ChoiceButtons from './ChoiceButtons';
import { formatWeekday } from './hrFormat';

const WEEKDAY_OPTIONS = ISO_WEEKDAYS.map((weekday) => ({
    value: weekday,
    label: formatWeekday(weekday, 'EEE'),
    accessibleLabel: formatWeekday(weekday, 'EEEE'),
}));

const WorkWeekField = () => {
    const { value: workWeek, setValue, errorMessage } = useFormField('workWeek');
    const toggleWeekday = (weekday) =>
        setValue(
            workWeek.includes(weekday)
                ? workWeek.filter((other) => other !== weekday)
                : [...workWeek, weekday].sort(),
        );
    return (
        <FieldLayout label="Working days" errorMessage={errorMessage}>
            <ChoiceButtons
                role="checkbox"
                options={WEEKDAY_OPTIONS}
                selectedValues={workWeek}
                onSelect={toggleWeekday}
            />
        </FieldLayout>
    );
};

const WorkWeekDialog = ({ onClose }) => {
    const { organization } = useSession();
    return (
        <RecordFormDialog
            resourceName="organizations"
            record={organization}
            emptyValues={{ workWeek: [] }}
            title="Work week"
            message="Leave and absence count only these days. Leave that’s already approved keeps its count."
            confirmation="Work week saved"
            onClose={onClose}
        >
            <WorkWeekField />
        </RecordFormDialog>
    );
};

export default WorkWeekDialog;
