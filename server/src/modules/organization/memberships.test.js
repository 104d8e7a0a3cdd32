import { addDays } from 'date-fns/addDays';

import {
    createTestEmployee,
    createTestMember,
    createTestOrganization,
    createTestUser,
    generateEmail,
    readBody,
} from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

const inviteMember = (email) => readBody(admin.post('/memberships', { email, role: 'sales' }));

const changeRole = (caller, member, role) =>
    caller.patch(`/memberships/${member.membership.id}`, { role });

test('the list is paginated by userName, with invitations first', async () => {
    await createTestMember(admin, { role: 'sales', name: 'Arif Hasan' });
    await inviteMember(generateEmail());
    const { nextCursor } = await readBody(admin.get('/memberships', { limit: 1 }));

    const { items } = await readBody(admin.get('/memberships', { cursor: nextCursor }));

    expect(items).toMatchObject([{ userName: 'Arif Hasan' }, { userName: 'Nadia Rahman' }]);
});

describe('invitations', () => {
    test('a user who signs up later sees an invitation sent in another letter case', async () => {
        const email = generateEmail();
        await inviteMember(email.toUpperCase());
        const invitee = await createTestUser(api, { email });

        const { items } = await readBody(invitee.get('/me/memberships'));

        expect(items).toMatchObject([
            { status: 'invited', organization: { name: 'Meghna Builders' } },
        ]);
    });

    test('a repeated request mails the invitation once', async () => {
        const body = { email: generateEmail(), role: 'hr' };

        await admin.post('/memberships', body).set('Idempotency-Key', 'invitation');
        await admin.post('/memberships', body).set('Idempotency-Key', 'invitation');

        expect(api.mailer.mails).toMatchObject([{ to: body.email }]);
    });

    test('returns 404 when another user accepts', async () => {
        const invitation = await inviteMember(generateEmail());
        const otherUser = await createTestUser(api);

        const response = await otherUser.post(`/memberships/${invitation.id}/accept`);

        expect(response.status).toBe(404);
    });

    test('an invitation expires after 14 days', async () => {
        const invitee = await createTestUser(api);
        const invitation = await inviteMember(invitee.user.email);
        api.setNow(addDays(api.getNow(), 14));

        const response = await invitee.post(`/memberships/${invitation.id}/accept`);

        expect(response.body.error.code).toBe('invitation_expired');
    });

    test('a revoked invitation cannot be accepted', async () => {
        const invitee = await createTestUser(api);
        const invitation = await inviteMember(invitee.user.email);
        await admin.delete(`/memberships/${invitation.id}`);

        const response = await invitee.post(`/memberships/${invitation.id}/accept`);

        expect(response.status).toBe(404);
    });

    test('invitationSentAt is null when SMTP is down', async () => {
        api.mailer.isAvailable = false;

        const invitation = await inviteMember(generateEmail());

        expect(invitation).toMatchObject({ status: 'invited', invitationSentAt: null });
    });

    test('resend mails the invitation again', async () => {
        const invitation = await inviteMember(generateEmail());

        await admin.post(`/memberships/${invitation.id}/resend`);

        expect(api.mailer.mails).toHaveLength(2);
    });
});

describe('access', () => {
    test('a role change applies on the next request', async () => {
        const member = await createTestMember(admin, { role: 'accountant' });

        await changeRole(admin, member, 'sales');

        expect((await member.get('/journal')).status).toBe(403);
    });

    test.each([
        ['2027-03-31T23:30:00+06:00', 200],
        ['2027-04-01T00:30:00+06:00', 403],
    ])('with endDate 2027-03-31, a request at %s returns %i', async (timestamp, expectedStatus) => {
        api.setNow('2027-03-01T00:00:00Z');
        const employee = await createTestEmployee(admin, { endDate: '2027-03-31' });
        const member = await createTestMember(admin, { role: 'employee', employeeId: employee.id });

        api.setNow(timestamp);

        expect((await member.get('/dashboard')).status).toBe(expectedStatus);
    });
});

describe('the last admin', () => {
    test('cannot be demoted while the other admin is only invited', async () => {
        await admin.post('/memberships', { email: generateEmail(), role: 'admin' });

        const response = await changeRole(admin, admin, 'hr');

        expect(response.body.error.code).toBe('last_admin');
    });

    test.each(['/memberships', '/me/memberships'])('cannot be removed through %s', async (path) => {
        const response = await admin.delete(`${path}/${admin.membership.id}`);

        expect(response.body.error.code).toBe('last_admin');
    });

    test('cannot be linked to an employee with an endDate', async () => {
        const employee = await createTestEmployee(admin, { endDate: '2100-01-01' });

        const response = await admin.patch(`/memberships/${admin.membership.id}`, {
            employeeId: employee.id,
        });

        expect(response.body.error.code).toBe('last_admin');
    });

    test('remains when two admins demote each other at once', async () => {
        const otherAdmin = await createTestMember(admin, { role: 'admin' });

        const responses = await Promise.all([
            changeRole(admin, otherAdmin, 'hr'),
            changeRole(otherAdmin, admin, 'hr'),
        ]);

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
    });
});
