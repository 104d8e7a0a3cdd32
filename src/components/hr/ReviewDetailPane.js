// One review, for a manager and for the employee whom it is about.
import { StyleSheet } from 'react-native';

import { findScore } from '@firmstead/domain/hr/reviews';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { showWriteConfirmation } from '../../utils/confirmations';
import EmployeeGoalsSection from '../epm/EmployeeGoalsSection';
import RecordDetailLayout from '../records/RecordDetailLayout';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import TextLink from '../ui/TextLink';
import { describeScore, formatAverageScore } from './hrFormat';
import ReviewFooter from './ReviewFooter';
import { getReviewStatus } from './statuses';

const ReviewDetailPane = ({ record: review, loadState, onClose }) => {
    const { membership } = useSession();
    const { getRecordLink } = useRecordNavigation();
    const { updateRecord } = useRecordWrites('reviews');
    const confirmAction = useConfirmation();
    const canWrite = usePermission('reviews.update');
    const deleteItem = useDeleteMenuItem('reviews', review, onClose);
    const canReopen =
        canWrite && review.status === 'submitted' && review.employeeId !== membership.employeeId;
    const averageScore = formatAverageScore(review);
    const openCycle = getRecordLink('review-cycles', review.cycleId);

    const confirmReopening = () =>
        confirmAction({
            title: 'Return this review to draft?',
            message: `${review.employeeName} won’t see it until you submit it again.`,
            confirmLabel: 'Return to draft',
            onConfirm: async () =>
                showWriteConfirmation(
                    'Returned to draft',
                    await updateRecord(review, { status: 'draft' }),
                ),
        });

    return (
        <RecordDetailLayout
            resourceName="reviews"
            record={review}
            loadState={loadState}
            title={review.cycleName}
            subtitle={
                <>
                    <TextLink
                        label={review.employeeName}
                        hasSeparator={Boolean(averageScore)}
                        onPress={getRecordLink('employees', review.employeeId)}
                    />
                    {averageScore && <AppText variant="secondary">average {averageScore}</AppText>}
                </>
            }
            status={getReviewStatus(review)}
            menuItems={[
                openCycle && { label: 'Open review cycle', icon: 'sync', onPress: openCycle },
                canReopen && { label: 'Return to draft', icon: 'undo', onPress: confirmReopening },
                review.status === 'draft' && deleteItem,
            ]}
            footer={<ReviewFooter review={review} />}
        >
            <ListSection title="Scores">
                {review.criteria.map((criterion) => {
                    const score = findScore(review.scores, criterion);
                    return (
                        <ListRow
                            key={criterion}
                            title={criterion}
                            subtitle={describeScore(score)}
                            value={score && `${score} of 5`}
                        />
                    );
                })}
            </ListSection>
            {review.comment && (
                <ListSection title="Comments">
                    <AppText style={styles.comment}>{review.comment}</AppText>
                </ListSection>
            )}
            <EmployeeGoalsSection employeeId={review.employeeId} />
        </RecordDetailLayout>
    );
};

const styles = StyleSheet.create({
    comment: { padding: spacing.lg },
});

export default ReviewDetailPane;
