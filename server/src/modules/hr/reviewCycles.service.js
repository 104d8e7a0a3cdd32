import { getChangedFields } from '@firmstead/domain/changes';
import { RuleViolationError } from '@firmstead/domain/errors';
import { getCycleProgress } from '@firmstead/domain/hr/reviews';
import { splitIntoChunks } from '@firmstead/domain/objects';
import { findActiveEmployees } from './employees.repository.js';
import { findScoredCriteria, reviewCycleRepository } from './reviewCycles.repository.js';
import { reviewRepository } from './reviews.repository.js';

const INSERT_BATCH_SIZE = 1_000;

const assertNoSubmittedReviews = (cycle, fieldErrors) => {
    const { writtenCount } = getCycleProgress(cycle);
    if (writtenCount > 0) {
        throw new RuleViolationError(
            'cycle_has_submitted_reviews',
            `review cycle ${cycle.id} has ${writtenCount} submitted or acknowledged reviews`,
            fieldErrors,
        );
    }
};

const assertCriteriaChangeAllowed = async (context, cycle, criteria) => {
    assertNoSubmittedReviews(cycle, {
        criteria: 'The criteria can’t change once a review is submitted.',
    });
    const scoredCriteria = await findScoredCriteria(context, cycle);
    const removedCriterion = scoredCriteria.find((criterion) => !criteria.includes(criterion));
    if (removedCriterion) {
        throw new RuleViolationError(
            'criterion_in_use',
            `criteria lacks "${removedCriterion}", which a draft review has scored`,
            { criteria: `Keep “${removedCriterion}”: a draft already scores it.` },
        );
    }
};

const insertDraftsForActiveEmployees = async (context, cycle) => {
    const employees = await findActiveEmployees(context);
    const drafts = employees.map(({ id }) => ({
        cycleId: cycle.id,
        employeeId: id,
        status: 'draft',
    }));
    for (const batch of splitIntoChunks(drafts, INSERT_BATCH_SIZE)) {
        await reviewRepository.insertRecords(context, batch);
    }
};

export const createReviewCycle = async (context, { includeActiveEmployees, ...input }) => {
    const cycle = await reviewCycleRepository.insertRecord(context, input);
    if (includeActiveEmployees) {
        await insertDraftsForActiveEmployees(context, cycle);
    }
    return reviewCycleRepository.getRecord(context, cycle.id);
};

export const updateReviewCycle = async (context, cycle, input) => {
    const changes = getChangedFields(cycle, input);
    if (changes.criteria) {
        await assertCriteriaChangeAllowed(context, cycle, changes.criteria);
    }
    return reviewCycleRepository.updateRecord(context, cycle, changes);
};

/** Also deletes the cycle's drafts. */
export const deleteReviewCycle = (context, cycle) => {
    assertNoSubmittedReviews(cycle, { id: 'A cycle with submitted reviews can’t be deleted.' });
    return reviewCycleRepository.deleteRecord(context, cycle);
};
