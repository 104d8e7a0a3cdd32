// Chooses a period by fiscal preset or by date. With `isEndDateOnly`, it chooses only `to`.
import { getPresetPeriods } from '@firmstead/domain/accounting/reportPeriods';
import { getLaterDate, getMonthStart } from '@firmstead/domain/dates';
import { MIN_DATE } from '@firmstead/domain/limits';
import { useSession } from '../../../hooks/useSession';
import { useWindowSizeClass } from '../../../hooks/useWindowSizeClass';
import { convertLabelsToOptions } from '../../../utils/options';
import DateInput from '../../ui/DateInput';
import FieldRow from '../../ui/FieldRow';
import SelectInput from '../../ui/SelectInput';

const RANGE_OPTIONS = convertLabelsToOptions({
    thisMonth: 'This month',
    lastMonth: 'Last month',
    thisQuarter: 'This quarter',
    lastQuarter: 'Last quarter',
    thisYear: 'This fiscal year',
    lastYear: 'Last fiscal year',
    allTime: 'All time',
});

const END_DATE_OPTIONS = convertLabelsToOptions({
    thisYear: 'Today',
    lastMonth: 'End of last month',
    lastQuarter: 'End of last quarter',
    lastYear: 'End of last fiscal year',
});

const PeriodControls = ({ period, isEndDateOnly, onChange, children }) => {
    const { organization, today } = useSession();
    const { isCompact } = useWindowSizeClass();
    const presetPeriods = getPresetPeriods(today, organization.fiscalStartMonth);
    const options = isEndDateOnly ? END_DATE_OPTIONS : RANGE_OPTIONS;

    // Several presets can have the same dates, such as a quarter and its first month.
    const matchesPeriod = ({ from, to }) =>
        to === period.to && (isEndDateOnly || from === period.from);
    const presets = options
        .map(({ value }) => value)
        .filter((name) => matchesPeriod(presetPeriods[name]));

    const setStartDate = (from) => onChange({ from, to: getLaterDate(from, period.to) });
    const setEndDate = (to) =>
        onChange({ from: to < period.from ? getMonthStart(to) : period.from, to });

    return (
        <FieldRow minFieldWidth={isEndDateOnly ? 150 : 312}>
            <FieldRow>
                <SelectInput
                    label="Period"
                    isLabelHidden={isCompact}
                    placeholder="Custom"
                    options={options}
                    value={presets.includes(period.preset) ? period.preset : presets[0]}
                    onChange={(preset) => onChange({ ...presetPeriods[preset], preset })}
                />
                {children}
            </FieldRow>
            <FieldRow>
                {!isEndDateOnly && (
                    <DateInput
                        label="From"
                        isLabelHidden={isCompact}
                        placeholder="The beginning"
                        value={period.from === MIN_DATE ? null : period.from}
                        onChange={setStartDate}
                    />
                )}
                <DateInput
                    label={isEndDateOnly ? 'As of' : 'To'}
                    isLabelHidden={isCompact}
                    value={period.to}
                    onChange={setEndDate}
                />
            </FieldRow>
        </FieldRow>
    );
};

export default PeriodControls;
