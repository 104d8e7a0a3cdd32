// A review's next step: a manager writes a draft, and its employee acknowledges it once submitted.
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecordWrites } from '../../hooks/useRecordWrites';
import { useSession } from '../../hooks/useSession';
import { showWriteConfirmation } from '../../utils/confirmations';
import FooterBar from '../ui/FooterBar';

const ReviewFooter = ({ review }) => {
    const { membership } = useSession();
    const { openRecordForm } = useRecordNavigation();
    const { updateRecord } = useRecordWrites('reviews');
    const { runAction, errorMessage } = useAction();
    const canWrite = usePermission('reviews.update');
    const isOwnReview = review.employeeId === membership.employeeId;

    const acknowledgeReview = async () =>
        showWriteConfirmation(
            'Review acknowledged',
            await updateRecord(review, { status: 'acknowledged' }),
        );
    const hintsByStatus = {
        draft: `${review.employeeName} can’t see a draft.`,
        submitted: isOwnReview
            ? 'Acknowledging confirms that you’ve read it.'
            : `Waiting for ${review.employeeName} to acknowledge it.`,
    };

    return (
        <FooterBar
            hint={hintsByStatus[review.status]}
            errorMessage={errorMessage}
            actions={[
                review.status === 'draft' &&
                    canWrite && {
                        label: 'Write review',
                        onPress: () => openRecordForm('reviews', { record: review }),
                    },
                review.status === 'submitted' &&
                    isOwnReview && {
                        label: 'Acknowledge',
                        onPress: () => runAction(acknowledgeReview),
                    },
            ]}
        />
    );
};

export default ReviewFooter;
