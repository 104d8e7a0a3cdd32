import { getChangedFields } from '@firmstead/domain/changes';
import { RuleViolationError } from '@firmstead/domain/errors';
import { assertReviewChangeAllowed, assertValidScores } from '@firmstead/domain/hr/reviews';
import { getReferencedRecord } from '../../database/references.js';
import { ForbiddenError } from '../../errors.js';
import {
    assertIndependentManager,
    assertRolePermission,
    isOwnRecord,
} from './ownRecords.service.js';
import { reviewCycleRepository } from './reviewCycles.repository.js';
import { findCycleReview, replaceReviewScores, reviewRepository } from './reviews.repository.js';

/** Only the employee acknowledges, and only a manager makes any other change. */
const authorizeReviewChanges = async (context, review, changes) => {
    const isAcknowledgement = changes.status === 'acknowledged';
    if (isAcknowledgement && !isOwnRecord(context, review)) {
        throw new ForbiddenError(`only employee ${review.employeeId} can acknowledge the review`, {
            status: 'Only the employee can acknowledge their review.',
        });
    }
    if (!isAcknowledgement || Object.keys(changes).length > 1) {
        assertRolePermission(context, 'reviews.update');
        await assertIndependentManager(
            context,
            review,
            'Another manager has to write your own review.',
        );
    }
};

const assertFirstReviewInCycle = async (context, input) => {
    const review = await findCycleReview(context, input);
    if (review) {
        throw new RuleViolationError(
            'duplicate_review',
            `employeeId ${input.employeeId} already has a review in cycleId ${input.cycleId}`,
            { employeeId: `${review.employeeName} already has a review in this cycle.` },
        );
    }
};

export const createReview = async (context, input) => {
    await authorizeReviewChanges(context, input, input);
    const cycle = await getReferencedRecord(context, reviewCycleRepository, input, 'cycleId');
    assertValidScores({ ...input, criteria: cycle.criteria });
    await assertFirstReviewInCycle(context, input);

    const { scores, ...columnValues } = input;
    const review = await reviewRepository.insertRecord(context, columnValues);
    return Object.keys(scores).length > 0 ? replaceReviewScores(context, review, scores) : review;
};

export const updateReview = async (context, review, input) => {
    const changes = getChangedFields(review, input);
    if (Object.keys(changes).length === 0) {
        return review;
    }
    await authorizeReviewChanges(context, review, changes);
    assertReviewChangeAllowed(review, changes);
    assertValidScores({ ...review, ...changes });

    const { scores, ...columnValues } = changes;
    const updatedReview = await reviewRepository.updateRecord(context, review, columnValues);
    return scores ? replaceReviewScores(context, updatedReview, scores) : updatedReview;
};

export const deleteReview = (context, review) => {
    if (review.status !== 'draft') {
        throw new RuleViolationError(
            'review_not_draft',
            `review status is ${review.status}, expected draft`,
            { status: 'Only a draft review can be deleted.' },
        );
    }
    return reviewRepository.deleteRecord(context, review);
};
