// Shows the column that each field comes from, and lets the user change it.
import { View } from 'react-native';

import { findUnmappedFields } from '@firmstead/domain/imports/importDefinitions';
import { isLayoutQuestion } from '@firmstead/domain/imports/importOptions';
import { splitIntoChunks } from '@firmstead/domain/objects';
import { useWindowSizeClass } from '../../hooks/useWindowSizeClass';
import { joinDetails } from '../../utils/textFormat';
import AppText from '../ui/AppText';
import FieldRow from '../ui/FieldRow';
import SelectInput from '../ui/SelectInput';
import ImportStepLayout from './ImportStepLayout';
import QuestionSection from './QuestionSection';

const describeSamples = ({ samples }) => joinDetails(samples).replace(/\n/g, ' ') || 'Empty';

const findDisabledReason = (questions, [unmappedField]) => {
    if (questions.some(({ answer }) => answer === null)) {
        return 'Answer the question above to go on.';
    }
    return unmappedField && `Choose the column for “${unmappedField.label}” to go on.`;
};

const ColumnsStep = ({ flow, definition }) => {
    const { isCompact } = useWindowSizeClass();
    const { analysis, mapping } = flow;
    const questions = analysis.questions.filter(isLayoutQuestion);
    const disabledReason = findDisabledReason(questions, findUnmappedFields(definition, mapping));
    const options = analysis.columns.map((column, index) => ({
        value: index,
        label: column.title,
        description: describeSamples(column),
    }));
    const unusedOptions = options.filter(({ value }) => !Object.values(mapping).includes(value));
    const fieldsPerRow = isCompact ? 1 : 2;

    const renderField = ({ name, label }) => (
        <SelectInput
            key={name}
            label={label}
            placeholder="Not in this file"
            hint={options[mapping[name]]?.description}
            options={options}
            value={mapping[name]}
            isClearable
            onChange={(columnIndex) => flow.chooseColumn(name, columnIndex)}
        />
    );
    const actions = [
        { label: 'Change file', variant: 'secondary', isOnlineOnly: true, onPress: flow.pickFile },
        {
            label: 'Preview',
            isOnlineOnly: true,
            isDisabled: Boolean(disabledReason),
            onPress: flow.showPreview,
        },
    ];
    return (
        <ImportStepLayout
            flow={flow}
            stepNumber={2}
            title="Check the columns"
            hint={disabledReason}
            actions={actions}
        >
            {questions.map((question) => (
                <QuestionSection
                    key={question.option}
                    question={question}
                    onAnswer={flow.answerQuestion}
                />
            ))}
            {splitIntoChunks(definition.fields, fieldsPerRow).map((fields) => (
                <FieldRow key={fields[0].name}>
                    {fields.map(renderField)}
                    {fields.length < fieldsPerRow && <View />}
                </FieldRow>
            ))}
            {unusedOptions.length > 0 && (
                <AppText variant="secondary">
                    Not imported: {unusedOptions.map(({ label }) => label).join(', ')}
                </AppText>
            )}
        </ImportStepLayout>
    );
};

export default ColumnsStep;
