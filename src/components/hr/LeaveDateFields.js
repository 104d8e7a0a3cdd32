// The first and last day of the leave form, over `check`, the result of useLeaveCheck.
import { getLaterDate } from '@firmstead/domain/dates';
import { formatCount } from '@firmstead/domain/text';
import { useFormField } from '../../hooks/useFormField';
import DateInput from '../ui/DateInput';
import FieldLayout from '../ui/FieldLayout';
import FieldRow from '../ui/FieldRow';

const DATE_PATTERN = 'EEE d MMM';

const LeaveDateFields = ({ check }) => {
    const start = useFormField('start');
    const end = useFormField('end');

    const changeStart = (date) => {
        start.setValue(date);
        end.setValue(getLaterDate(date, end.value ?? date));
    };

    return (
        <FieldLayout
            isLabelHidden
            hint={check.dayCount && formatCount(check.dayCount, 'working day')}
            errorMessage={check.errorMessage ?? start.errorMessage ?? end.errorMessage}
        >
            <FieldRow>
                <DateInput
                    label="First day"
                    datePattern={DATE_PATTERN}
                    value={start.value}
                    onChange={changeStart}
                />
                <DateInput
                    label="Last day"
                    datePattern={DATE_PATTERN}
                    value={end.value}
                    onChange={end.setValue}
                />
            </FieldRow>
        </FieldLayout>
    );
};

export default LeaveDateFields;
