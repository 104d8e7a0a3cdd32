// What the import would do: its questions, errors, totals, warnings and first records.
import { isLayoutQuestion } from '@firmstead/domain/imports/importOptions';
import { formatAmount } from '@firmstead/domain/money';
import { convertToSentenceCase } from '@firmstead/domain/text';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSession } from '../../hooks/useSession';
import { formatNumber } from '../../utils/numberFormat';
import DateInput from '../ui/DateInput';
import MetricPanel from '../ui/MetricPanel';
import { formatRecordCount } from './importFormat';
import ImportStepLayout from './ImportStepLayout';
import MessagesSection from './MessagesSection';
import PreviewTable from './PreviewTable';
import QuestionSection from './QuestionSection';

const BALANCE_FIELDS = ['openingBalance', 'debit', 'credit'];

const describeAnalysis = ({ questions, errorCount, recordCount }, nouns) => {
    if (questions.some(({ answer }) => answer === null)) {
        return { title: 'Firmstead needs your answer', hint: 'Answer each question to go on.' };
    }
    if (errorCount > 0) {
        return {
            title: 'Some rows need correcting',
            hint: 'Nothing is saved. Correct the file, then choose it again.',
        };
    }
    if (recordCount === 0) {
        return { title: 'Nothing to import', hint: 'Every row is left out.' };
    }
    return {
        title: 'Ready to import',
        hint: `This saves ${formatRecordCount(recordCount, nouns)}.`,
        isReady: true,
    };
};

const PreviewStep = ({ flow, definition, resourceName }) => {
    const { organization, today } = useSession();
    const { analysis } = flow;
    const { title, hint, isReady } = describeAnalysis(analysis, definition.nouns);
    const hasOpeningBalances =
        resourceName === 'accounts' && BALANCE_FIELDS.some((name) => name in analysis.mapping);
    useHardwareBack(flow.showColumns, !flow.isRunning);

    const metrics = [
        { label: 'Rows read', value: formatNumber(analysis.rowCount) },
        {
            label: convertToSentenceCase(definition.nouns[1]),
            value: formatNumber(analysis.recordCount),
        },
        analysis.totalAmount !== null && {
            label: `Total, ${organization.currency}`,
            value: formatAmount(analysis.totalAmount),
        },
    ].filter(Boolean);
    const actions = [
        { label: 'Change file', variant: 'secondary', isOnlineOnly: true, onPress: flow.pickFile },
        { label: 'Import', isOnlineOnly: true, isDisabled: !isReady, onPress: flow.importFile },
    ];
    return (
        <ImportStepLayout flow={flow} stepNumber={3} title={title} hint={hint} actions={actions}>
            {isReady && <MetricPanel metrics={metrics} />}
            {analysis.questions
                .filter((question) => !isLayoutQuestion(question))
                .map((question) => (
                    <QuestionSection
                        key={question.option}
                        question={question}
                        onAnswer={flow.answerQuestion}
                    />
                ))}
            {hasOpeningBalances && (
                <DateInput
                    label="Date of the opening balances"
                    hint="Usually the day before your first entry in Firmstead."
                    value={flow.answers.openingDate ?? today}
                    onChange={(date) => flow.answerQuestion('openingDate', date)}
                />
            )}
            <MessagesSection
                title="To correct"
                icon="alert-circle-outline"
                messages={analysis.errors}
                totalCount={analysis.errorCount}
            />
            <MessagesSection
                title="Good to know"
                icon="information-outline"
                messages={analysis.warnings}
                totalCount={analysis.warningCount}
            />
            {isReady && <PreviewTable resourceName={resourceName} rows={analysis.previewRows} />}
        </ImportStepLayout>
    );
};

export default PreviewStep;
