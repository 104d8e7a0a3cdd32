// The first and last day of the leave form, over `check`, the result of useLeaveCheck.
import { getLaterDate } from '@firmstead/domain/dates';
import { getCalendarYear } from '@firmstead/domain/hr/workCalendar';
import { formatCount } from '@firmstead/domain/text';
import { useFormField } from '../../hooks/useFormField';
import { useSession } from '../../hooks/useSession';
import DateInput from '../ui/DateInput';
import FieldLayout from '../ui/FieldLayout';
import FieldRow from '../ui/FieldRow';

const getDatePattern = (date, today) =>
    !date || getCalendarYear(date) === getCalendarYear(today) ? 'EEE d MMM' : 'd MMM yyyy';

const LeaveDateFields = ({ check }) => {
    const { today } = useSession();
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
                    datePattern={getDatePattern(start.value, today)}
                    isInvalid={Boolean(start.errorMessage)}
                    value={start.value}
                    onChange={changeStart}
                />
                <DateInput
                    label="Last day"
                    datePattern={getDatePattern(end.value, today)}
                    isInvalid={Boolean(check.errorMessage ?? end.errorMessage)}
                    value={end.value}
                    onChange={end.setValue}
                />
            </FieldRow>
        </FieldLayout>
    );
};

export default LeaveDateFields;
