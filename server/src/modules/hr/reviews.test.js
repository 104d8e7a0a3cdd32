import {
    createTestEmployee,
    describeOutcome,
    listItems,
    readBody,
} from '../../../../test/support/clients.js';
import {
    createLinkedMember,
    createReview,
    createReviewCycle,
    setUpHrFixture,
} from '../../../../test/support/hr.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
const fixture = setUpHrFixture(api);

const updateReview = (client, review, changes) => client.patch(`/reviews/${review.id}`, changes);

test('employeeName follows a change of the employee’s name', async () => {
    const review = await createReview(fixture);

    await readBody(fixture.admin.patch(`/employees/${review.employeeId}`, { name: 'Zara Khan' }));

    expect(await listItems(fixture.admin, '/reviews')).toMatchObject([
        { employeeName: 'Zara Khan' },
    ]);
});

describe('a cycle', () => {
    test('with includeActiveEmployees starts a draft for each active employee', async () => {
        await createTestEmployee(fixture.admin, { endDate: '2026-12-31' });

        await createReviewCycle(fixture.admin, { includeActiveEmployees: true });

        expect(await listItems(fixture.admin, '/reviews')).toMatchObject([
            { employeeId: fixture.member.employee.id, status: 'draft' },
        ]);
    });

    test('counts its reviews by status', async () => {
        await createReview(fixture, { status: 'submitted' });

        expect(await listItems(fixture.admin, '/review-cycles')).toMatchObject([
            { draftCount: 0, submittedCount: 1, acknowledgedCount: 0 },
        ]);
    });

    test('gets 422 for a repeated criterion', async () => {
        const response = await fixture.admin.post('/review-cycles', {
            name: 'Mid-year',
            criteria: ['Safety', 'safety'],
        });

        expect(response.body.error.fieldErrors).toEqual({ criteria: 'List each criterion once.' });
    });

    test.each([
        ['draft', ['Safety', 'Teamwork', 'Speed'], '200'],
        ['draft', ['Safety'], '422 criterion_in_use'],
        ['submitted', ['Safety', 'Teamwork', 'Speed'], '422 cycle_has_submitted_reviews'],
    ])(
        'with a scored %s review answers criteria %j with %s',
        async (status, criteria, expectedOutcome) => {
            const { cycleId } = await createReview(fixture, { status });

            expect(
                describeOutcome(
                    await fixture.admin.patch(`/review-cycles/${cycleId}`, { criteria }),
                ),
            ).toBe(expectedOutcome);
        },
    );

    test.each([
        ['draft', '204'],
        ['submitted', '422 cycle_has_submitted_reviews'],
    ])('with a %s review answers DELETE with %s', async (status, expectedOutcome) => {
        const { cycleId } = await createReview(fixture, { status });

        expect(describeOutcome(await fixture.admin.delete(`/review-cycles/${cycleId}`))).toBe(
            expectedOutcome,
        );
    });

    test('holds one review per employee', async () => {
        const { cycleId, employeeId } = await createReview(fixture);

        expect(describeOutcome(await fixture.admin.post('/reviews', { cycleId, employeeId }))).toBe(
            '422 duplicate_review',
        );
    });
});

describe('a draft', () => {
    describe.each(['employee', 'executive', 'hr'])('whose employee has role %s', (role) => {
        let subject;
        let review;

        beforeEach(async () => {
            subject = await createLinkedMember(fixture.admin, { role });
            review = await createReview({ ...fixture, member: subject });
        });

        test('is not listed for them', async () => {
            expect(await listItems(subject, '/reviews')).toEqual([]);
        });

        test('returns 403 to them', async () => {
            expect((await subject.get(`/reviews/${review.id}`)).status).toBe(403);
        });
    });

    test.each([
        [{ Safety: 0 }, '422 validation_failed'],
        [{ Safety: 6 }, '422 validation_failed'],
        [{ Safety: 3.5 }, '422 validation_failed'],
        [{ Speed: 3 }, '422 unknown_criterion'],
    ])('answers scores %j with %s', async (scores, expectedOutcome) => {
        expect(
            describeOutcome(
                await updateReview(fixture.admin, await createReview(fixture), { scores }),
            ),
        ).toBe(expectedOutcome);
    });

    test('cannot be submitted with an unscored criterion', async () => {
        const review = await createReview(fixture, { scores: { Safety: 4 } });

        expect(
            describeOutcome(await updateReview(fixture.admin, review, { status: 'submitted' })),
        ).toBe('422 review_incomplete');
    });

    test('is scored and submitted in one request', async () => {
        const review = await createReview(fixture, { scores: {} });
        const changes = {
            scores: { Safety: 5, Teamwork: 2 },
            comment: 'Steady',
            status: 'submitted',
        };

        await readBody(updateReview(fixture.admin, review, changes));

        expect(await listItems(fixture.member, '/reviews')).toMatchObject([changes]);
    });
});

describe('a submitted review', () => {
    let review;

    beforeEach(async () => {
        review = await createReview(fixture, { status: 'submitted' });
    });

    test('is acknowledged by its employee', async () => {
        expect(
            (await updateReview(fixture.member, review, { status: 'acknowledged' })).body.status,
        ).toBe('acknowledged');
    });

    test('cannot be acknowledged by an admin', async () => {
        expect((await updateReview(fixture.admin, review, { status: 'acknowledged' })).status).toBe(
            403,
        );
    });

    test('cannot be rescored', async () => {
        const response = await updateReview(fixture.admin, review, {
            scores: { Safety: 1, Teamwork: 1 },
        });

        expect(describeOutcome(response)).toBe('422 invalid_review_change');
    });

    test('can return to draft', async () => {
        expect((await updateReview(fixture.admin, review, { status: 'draft' })).body.status).toBe(
            'draft',
        );
    });

    test('cannot return to draft once acknowledged', async () => {
        await readBody(updateReview(fixture.member, review, { status: 'acknowledged' }));

        expect(
            describeOutcome(await updateReview(fixture.admin, review, { status: 'draft' })),
        ).toBe('422 invalid_review_change');
    });

    test('cannot be deleted', async () => {
        expect(describeOutcome(await fixture.admin.delete(`/reviews/${review.id}`))).toBe(
            '422 review_not_draft',
        );
    });
});

test('scores are in the order of the cycle’s criteria', async () => {
    const { id: cycleId } = await createReviewCycle(fixture.admin, {
        name: 'Annual',
        criteria: ['Teamwork', 'Safety'],
    });
    const { id } = await createReview(fixture, { cycleId, scores: { Safety: 4, Teamwork: 3 } });

    const { scores } = await readBody(fixture.admin.get(`/reviews/${id}`));

    expect(Object.keys(scores)).toEqual(['Teamwork', 'Safety']);
});
