import { useState } from 'react';

import { getCycleProgress } from '@firmstead/domain/hr/reviews';
import { useOpenDialog } from '../../context/DialogContext';
import { useFormField } from '../../hooks/useFormField';
import { useStoredRecords } from '../../hooks/useRecordList';
import RecordFormDialog from '../records/RecordFormDialog';
import AppText from '../ui/AppText';
import DateInputField from '../ui/DateInputField';
import FieldRow from '../ui/FieldRow';
import LabelledTextInput from '../ui/LabelledTextInput';
import SelectDialog from '../ui/SelectDialog';
import SwitchField from '../ui/SwitchField';
import TextInputField from '../ui/TextInputField';
import TextLink from '../ui/TextLink';

const EMPTY_VALUES = { name: '', dueDate: null, criteria: [] };

const CriteriaField = ({ canCopy }) => {
    const field = useFormField('criteria');
    const cycles = useStoredRecords('review-cycles');
    const openDialog = useOpenDialog();
    // The text keeps blank lines while the user types; the form holds only the criteria.
    const [text, setText] = useState(field.value.join('\n'));

    const changeText = (newText) => {
        setText(newText);
        field.setValue(newText.split('\n').filter((line) => line.trim() !== ''));
    };
    const selectEarlierCycle = () =>
        openDialog(SelectDialog, {
            title: 'Copy criteria from',
            options: cycles.map(({ id, name, criteria }) => ({
                value: id,
                label: name,
                description: criteria.join(', '),
            })),
            onSelect: (cycleId) =>
                changeText(cycles.find(({ id }) => id === cycleId).criteria.join('\n')),
        });

    return (
        <>
            <LabelledTextInput
                field={field}
                label="Criteria"
                hint="One on each line. Each is scored from 1 to 5."
                multiline
                value={text}
                onChangeText={changeText}
            />
            {canCopy && cycles.length > 0 && (
                <TextLink label="Copy from an earlier cycle" onPress={selectEarlierCycle} />
            )}
        </>
    );
};

const ReviewCycleFormDialog = (props) => {
    const isNew = !props.record;
    const hasFixedCriteria = !isNew && getCycleProgress(props.record).writtenCount > 0;
    return (
        <RecordFormDialog
            resourceName="review-cycles"
            emptyValues={{ ...EMPTY_VALUES, ...(isNew && { includeActiveEmployees: true }) }}
            {...props}
        >
            <FieldRow minFieldWidth={190}>
                <TextInputField name="name" label="Name" />
                <DateInputField name="dueDate" label="Due date" isClearable />
            </FieldRow>
            {hasFixedCriteria ? (
                <AppText variant="secondary">
                    The criteria can’t change, because a review has been submitted.
                </AppText>
            ) : (
                <CriteriaField canCopy={isNew} />
            )}
            {isNew && (
                <SwitchField
                    name="includeActiveEmployees"
                    label="Review every active employee"
                    hint="Turn this off to add people one at a time."
                />
            )}
        </RecordFormDialog>
    );
};

export default ReviewCycleFormDialog;
