import { INDUSTRY_LABELS } from '@firmstead/domain/organization/industries';
import { createPostedEntry, getAccountIds } from '../../../../test/support/accounting.js';
import {
    createTestMember,
    createTestOrganization,
    createTestUser,
    readBody,
} from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();

const updateOrganization = (client, changes) =>
    client.patch(`/organizations/${client.organization.id}`, changes);

test.each(Object.keys(INDUSTRY_LABELS))(
    'industry %s starts with at least 30 accounts',
    async (industry) => {
        const admin = await createTestOrganization(api, { industry });

        expect(Object.keys(await getAccountIds(admin)).length).toBeGreaterThanOrEqual(30);
    },
);

test('every dashboard metric of a new organization is 0', async () => {
    const admin = await createTestOrganization(api);

    const dashboard = await readBody(admin.get('/dashboard'));

    expect(dashboard).toMatchObject({
        cashBalance: 0,
        openDealsValue: 0,
        headcount: 0,
        goalsOnTrack: 0,
    });
});

test.each([
    ['currency', 'ABC'],
    ['timeZone', 'Mars/Olympus'],
    ['fiscalStartMonth', 13],
])('returns a field error when %s is %s', async (field, value) => {
    const client = await createTestUser(api);

    const response = await client.post('/organizations', {
        name: 'Firm',
        industry: 'other',
        currency: 'USD',
        [field]: value,
    });

    expect(Object.keys(response.body.error.fieldErrors)).toEqual([field]);
});

test('currency is fixed after the first posting', async () => {
    const admin = await createTestOrganization(api);
    await createPostedEntry(admin);

    const response = await updateOrganization(admin, { currency: 'USD' });

    expect(response.body.error.code).toBe('field_fixed');
});

test.each([
    ['accountant', { lockDate: '2026-12-31' }, 200],
    ['accountant', { name: 'Renamed' }, 403],
    ['hr', { workWeek: [1, 2, 3, 4, 7] }, 200],
    ['hr', { lockDate: '2026-12-31' }, 403],
])('role %s patching %j returns %i', async (role, changes, expectedStatus) => {
    const member = await createTestMember(await createTestOrganization(api), { role });

    const response = await updateOrganization(member, changes);

    expect(response.status).toBe(expectedStatus);
});
