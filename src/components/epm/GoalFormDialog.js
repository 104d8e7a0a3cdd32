import { useWatch } from 'react-hook-form';

import { getFiscalYear, getFiscalYearRange } from '@firmstead/domain/accounting/fiscalYears';
import { findGoalViolation, getStartingValue } from '@firmstead/domain/epm/goals';
import { flattenSubtree } from '@firmstead/domain/trees';
import { useFormField } from '../../hooks/useFormField';
import { useStoredRecords } from '../../hooks/useRecordList';
import { useSession } from '../../hooks/useSession';
import { formatNumber } from '../../utils/numberFormat';
import { convertLabelsToOptions } from '../../utils/options';
import EmployeeSelectField from '../hr/EmployeeSelectField';
import RecordFormDialog from '../records/RecordFormDialog';
import RecordSelectField from '../records/RecordSelectField';
import DateInputField from '../ui/DateInputField';
import FieldLayout from '../ui/FieldLayout';
import FieldRow from '../ui/FieldRow';
import NumberInputField from '../ui/NumberInputField';
import SegmentedControl from '../ui/SegmentedControl';
import TextInputField from '../ui/TextInputField';
import KpiSuggestions from './KpiSuggestions';

const DIRECTION_OPTIONS = convertLabelsToOptions({ increase: 'Increase', decrease: 'Reduce' });

const buildEmptyValues = ({ today, organization: { fiscalStartMonth } }) => ({
    title: '',
    direction: 'increase',
    baseline: null,
    current: undefined,
    target: null,
    unit: '',
    startDate: today,
    due: getFiscalYearRange(getFiscalYear(today, fiscalStartMonth), fiscalStartMonth).to,
    ownerId: null,
    parentId: null,
});

const MeasureFields = () => {
    const { value: direction, setValue: setDirection } = useFormField('direction');
    const baseline = useWatch({ name: 'baseline' });

    return (
        <>
            <FieldLayout
                label="Measure"
                hint="Leave the target empty to average this goal’s key results."
            >
                <SegmentedControl
                    options={DIRECTION_OPTIONS}
                    value={direction}
                    onChange={setDirection}
                />
            </FieldLayout>
            <FieldRow>
                {direction === 'decrease' && (
                    <NumberInputField name="baseline" label="Starting value" isSigned />
                )}
                <NumberInputField
                    name="current"
                    label="Current value"
                    placeholder={formatNumber(getStartingValue({ direction, baseline }) || 0)}
                    isSigned
                />
                <NumberInputField name="target" label="Target" isSigned />
                <TextInputField
                    name="unit"
                    label="Unit"
                    placeholder="%, days"
                    autoCapitalize="none"
                />
            </FieldRow>
        </>
    );
};

const GoalFormDialog = (props) => {
    const session = useSession();
    const subtree = flattenSubtree(useStoredRecords('goals'), props.record?.id);

    return (
        <RecordFormDialog
            resourceName="goals"
            title={props.initialValues?.parentId && 'New key result'}
            emptyValues={buildEmptyValues(session)}
            findViolation={findGoalViolation}
            {...props}
        >
            <TextInputField name="title" label="Title" />
            <KpiSuggestions />
            <MeasureFields />
            <FieldRow>
                <DateInputField name="startDate" label="Start date" />
                <DateInputField name="due" label="Due date" />
            </FieldRow>
            <FieldRow>
                <EmployeeSelectField
                    name="ownerId"
                    label="Owner"
                    placeholder="Nobody"
                    isClearable
                />
                <RecordSelectField
                    name="parentId"
                    label="Key result of"
                    placeholder="No objective"
                    resourceName="goals"
                    excludedIds={subtree.map(({ id }) => id)}
                    isClearable
                />
            </FieldRow>
        </RecordFormDialog>
    );
};

export default GoalFormDialog;
