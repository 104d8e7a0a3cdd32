import { reviewCycleResource, reviewResource } from '@firmstead/domain/hr/reviews';
import { reviewCycleRepository } from './reviewCycles.repository.js';
import { createReviewCycle, deleteReviewCycle, updateReviewCycle } from './reviewCycles.service.js';
import { reviewRepository } from './reviews.repository.js';
import { createReview, deleteReview, updateReview } from './reviews.service.js';

export const reviewRoutes = [
    {
        method: 'GET',
        path: '/review-cycles',
        permission: 'review-cycles.read',
        schema: reviewCycleResource.querySchema,
        handle: reviewCycleRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/review-cycles/:id',
        permission: 'review-cycles.read',
        load: reviewCycleRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/review-cycles',
        permission: 'review-cycles.create',
        schema: reviewCycleResource.createSchema,
        handle: createReviewCycle,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/review-cycles/:id',
        permission: 'review-cycles.update',
        schema: reviewCycleResource.updateSchema,
        load: reviewCycleRepository.getRecord,
        handle: updateReviewCycle,
    },
    {
        method: 'DELETE',
        path: '/review-cycles/:id',
        permission: 'review-cycles.delete',
        load: reviewCycleRepository.getRecord,
        handle: deleteReviewCycle,
    },

    {
        method: 'GET',
        path: '/reviews',
        permission: 'reviews.read',
        schema: reviewResource.querySchema,
        handle: reviewRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/reviews/:id',
        permission: 'reviews.read',
        load: reviewRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/reviews',
        permission: 'reviews.create',
        schema: reviewResource.createSchema,
        handle: createReview,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/reviews/:id',
        permission: 'reviews.update',
        schema: reviewResource.updateSchema,
        load: reviewRepository.getRecord,
        handle: updateReview,
    },
    {
        method: 'DELETE',
        path: '/reviews/:id',
        permission: 'reviews.delete',
        load: reviewRepository.getRecord,
        handle: deleteReview,
    },
];
