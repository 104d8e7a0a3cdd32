import { createAttachment, PDF_CONTENT } from '../../../../test/support/attachments.js';
import {
    createTestMember,
    createTestOrganization,
    readBody,
} from '../../../../test/support/clients.js';
import { createCandidate, createOpening } from '../../../../test/support/talent.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;
let recruiter;

const moveCandidate = (candidate, stage) =>
    recruiter.patch(`/candidates/${candidate.id}`, { stage });

const listEmployees = async () => (await readBody(admin.get('/employees'))).items;

beforeEach(async () => {
    admin = await createTestOrganization(api);
    recruiter = await createTestMember(admin, { role: 'talent' });
});

describe('hiring', () => {
    test('creates an employee from the candidate and the opening', async () => {
        api.setNow('2027-01-08T19:00:00Z');
        const candidate = await createCandidate(recruiter, { phone: '01711-000222' });

        const { employeeId } = await readBody(moveCandidate(candidate, 'hired'));

        expect(await listEmployees()).toMatchObject([
            {
                id: employeeId,
                name: 'Tania Haque',
                phone: '+8801711000222',
                jobTitle: 'Surveyor',
                department: 'Projects',
                hireDate: '2027-01-09',
                salary: null,
                status: 'active',
            },
        ]);
    });

    test('creates one employee for concurrent requests', async () => {
        const candidate = await createCandidate(recruiter);

        await Promise.all([1, 2, 3].map(() => readBody(moveCandidate(candidate, 'hired'))));

        expect(await listEmployees()).toHaveLength(1);
    });

    test('creates the employee of a candidate who is added as hired', async () => {
        const { employeeId } = await createCandidate(recruiter, { stage: 'hired' });

        expect(await listEmployees()).toMatchObject([{ id: employeeId }]);
    });

    test('returns 422 when moving a hired candidate', async () => {
        const candidate = await createCandidate(recruiter, { stage: 'hired' });

        const response = await moveCandidate(candidate, 'offer');

        expect(response.body.error.code).toBe('candidate_already_hired');
    });
});

test('a rejected candidate can return to an earlier stage', async () => {
    const candidate = await createCandidate(recruiter, { stage: 'rejected' });

    expect((await moveCandidate(candidate, 'screen')).body.stage).toBe('screen');
});

test.each([0, 6, 2.5])('returns 422 for rating %d', async (rating) => {
    const candidate = await createCandidate(recruiter);

    const response = await recruiter.patch(`/candidates/${candidate.id}`, { rating });

    expect(response.body.error.fieldErrors).toEqual({ rating: 'Choose 1 to 5 stars.' });
});

test('resumeUrl serves the attached file', async () => {
    const attachment = await createAttachment(recruiter, { ownerResource: 'candidates' });

    const { resumeUrl } = await createCandidate(recruiter, { attachmentId: attachment.id });

    expect(await readBody(recruiter.get(resumeUrl))).toEqual(PDF_CONTENT);
});

describe('counts by stage', () => {
    let openingId;

    beforeEach(async () => {
        openingId = (await createOpening(recruiter)).id;
        for (const stage of ['applied', 'applied', 'offer']) {
            await createCandidate(recruiter, { openingId, stage });
        }
        await createCandidate(recruiter);
    });

    test('an opening counts its own candidates', async () => {
        const opening = await readBody(recruiter.get(`/openings/${openingId}`));

        expect(opening.candidateCounts).toEqual({ applied: 2, offer: 1 });
    });

    test('stage totals filter by openingId', async () => {
        const { items } = await readBody(recruiter.get('/candidates/stage-totals', { openingId }));

        expect(items).toEqual([
            { stage: 'applied', count: 2 },
            { stage: 'offer', count: 1 },
        ]);
    });
});
