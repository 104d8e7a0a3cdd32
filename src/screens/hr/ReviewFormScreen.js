// Scores a draft review, or a new one in the cycle `initialValues.cycleId`, and submits it.
import { useWatch } from 'react-hook-form';

import { listUnscoredCriteria } from '@firmstead/domain/hr/reviews';
import { formatCount } from '@firmstead/domain/text';
import EmployeeGoalsSection from '../../components/epm/EmployeeGoalsSection';
import EmployeeSelectField from '../../components/hr/EmployeeSelectField';
import ReviewScoresField from '../../components/hr/ReviewScoresField';
import AppText from '../../components/ui/AppText';
import ColumnPair from '../../components/ui/ColumnPair';
import LoadBoundary from '../../components/ui/LoadBoundary';
import ScreenForm from '../../components/ui/ScreenForm';
import ScreenFormFooter from '../../components/ui/ScreenFormFooter';
import ScreenLayout from '../../components/ui/ScreenLayout';
import ScrollContent from '../../components/ui/ScrollContent';
import TextInputField from '../../components/ui/TextInputField';
import { useRecord } from '../../hooks/useRecord';
import { useRecordFormScreen } from '../../hooks/useRecordFormScreen';
import { useCompleteRecordList } from '../../hooks/useRecordList';
import { showWriteConfirmation } from '../../utils/confirmations';

const EMPTY_VALUES = { scores: {}, comment: '', status: 'draft' };

const UnreviewedEmployeeField = ({ cycleId }) => {
    const { records: reviews } = useCompleteRecordList('reviews', { cycleId });
    return (
        <EmployeeSelectField
            hint="Only people who have no review in this cycle are listed."
            excludedIds={reviews.map(({ employeeId }) => employeeId)}
            addLabel="Add employee"
        />
    );
};

const ReviewFormScreen = ({ route }) => {
    const { record } = route.params;
    const form = useRecordFormScreen({
        resourceName: 'reviews',
        emptyValues: record ? EMPTY_VALUES : { ...EMPTY_VALUES, employeeId: null },
        onSaved: (result, status) =>
            showWriteConfirmation(status === 'draft' ? 'Draft saved' : 'Review submitted', result),
    });
    const review = { ...record, ...useWatch({ control: form.methods.control }) };
    const { record: cycle, ...loadState } = useRecord('review-cycles', review.cycleId);
    const criteria = cycle?.criteria ?? [];
    const unscoredCount = listUnscoredCriteria({ ...review, criteria }).length;

    const saveWithStatus = (status) => {
        form.methods.setValue('status', status);
        return form.submitForm(status);
    };

    const goalsSection = review.employeeId && (
        <EmployeeGoalsSection employeeId={review.employeeId} />
    );

    return (
        <ScreenLayout title={record ? `Review of ${record.employeeName}` : 'New review'}>
            <LoadBoundary loadState={loadState}>
                <ScreenForm form={form}>
                    <ScrollContent>
                        <AppText variant="title" role="heading">
                            {cycle?.name}
                        </AppText>
                        <ColumnPair secondColumn={goalsSection}>
                            {!record && <UnreviewedEmployeeField cycleId={review.cycleId} />}
                            <ReviewScoresField criteria={criteria} />
                            <TextInputField name="comment" label="Comments" multiline />
                        </ColumnPair>
                    </ScrollContent>
                </ScreenForm>
                <ScreenFormFooter
                    form={form}
                    hint={
                        unscoredCount > 0
                            ? `Score ${formatCount(unscoredCount, 'more criterion', 'more criteria')} to submit.`
                            : 'Once you submit, the employee can read it.'
                    }

                    actions={[
                        {
                            label: 'Save draft',
                            variant: 'secondary',
                            onPress: () => saveWithStatus('draft'),
                        },
                        {
                            label: 'Submit',
                            isBusy: form.isSubmitting,
                            isDisabled: unscoredCount > 0,
                            onPress: () => saveWithStatus('submitted'),
                        },
                    ]}
                />
            </LoadBoundary>
        </ScreenLayout>
    );
};

export default ReviewFormScreen;
