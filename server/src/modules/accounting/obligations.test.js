import { createObligation } from '../../../../test/support/accounting.js';
import { createTestOrganization, readBody } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

const listObligations = async (query) => (await readBody(admin.get('/obligations', query))).items;

const patchObligation = ({ id }, changes) => readBody(admin.patch(`/obligations/${id}`, changes));

// Midnight in Asia/Dhaka is 18:00 UTC.
test.each([
    ['2026-03-15T17:50:00Z', 'open'],
    ['2026-03-15T18:00:00Z', 'overdue'],
])('at %s, an obligation due on 15 March is listed as %s', async (now, status) => {
    await createObligation(admin, { dueDate: '2026-03-15' });

    api.setNow(now);

    expect(await listObligations({ status })).toMatchObject([{ status }]);
});

describe('an overdue obligation', () => {
    let obligation;

    beforeEach(async () => {
        api.setNow('2026-03-20T06:00:00Z');
        obligation = await createObligation(admin, { dueDate: '2026-03-15' });
    });

    test('can be filed', async () => {
        expect(await patchObligation(obligation, { status: 'filed' })).toMatchObject({
            status: 'filed',
            filedDate: '2026-03-20',
        });
    });

    test('can be filed by a client that last saw it open', async () => {
        const changes = { status: 'filed', previousValues: { status: 'open' } };

        expect((await patchObligation(obligation, changes)).status).toBe('filed');
    });

    test('is reopened by a later dueDate', async () => {
        expect((await patchObligation(obligation, { dueDate: '2026-03-31' })).status).toBe('open');
    });
});

describe('recurrence', () => {
    const listDueDates = async () => (await listObligations()).map(({ dueDate }) => dueDate);

    const fileLatestObligation = async () =>
        patchObligation((await listObligations()).at(-1), { status: 'filed' });

    test('filing a one-time obligation creates no other', async () => {
        await createObligation(admin, { dueDate: '2026-01-30' });

        await fileLatestObligation();

        expect(await listDueDates()).toEqual(['2026-01-30']);
    });

    test('a monthly obligation returns to the 30th after February', async () => {
        await createObligation(admin, { dueDate: '2026-01-30', recurrence: 'monthly' });

        await fileLatestObligation();
        await fileLatestObligation();

        expect(await listDueDates()).toEqual(['2026-01-30', '2026-02-28', '2026-03-30']);
    });

    test('filing again after reopening creates no second successor', async () => {
        const obligation = await createObligation(admin, { recurrence: 'quarterly' });

        for (const status of ['filed', 'open', 'filed']) {
            await patchObligation(obligation, { status });
        }

        expect(await listDueDates()).toEqual(['2026-03-15', '2026-06-15']);
    });
});
