import sql from 'sql-template-tag';

import { createCustomer } from '../../../test/support/accounting.js';
import {
    createTestEmployee,
    createTestOrganization,
    readBody,
} from '../../../test/support/clients.js';
import { createLinkedMember } from '../../../test/support/hr.js';
import { setUpTestApi } from '../../../test/support/testApi.js';
import { createRouter } from './createRouter.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

test('a route without a permission fails at start-up', () => {
    expect(() => createRouter([{ method: 'GET', path: '/open' }])).toThrow('unknown permission');
});

describe('Idempotency-Key', () => {
    const postCustomer = (name) => admin.post('/customers', { name }).set('Idempotency-Key', 'key');

    test('simultaneous requests with one key get the same response', async () => {
        const [first, second] = await Promise.all([postCustomer('Padma'), postCustomer('Padma')]);

        expect([second.status, second.body]).toEqual([201, first.body]);
    });

    test('the same key with another body gets 422', async () => {
        await postCustomer('Padma');

        const response = await postCustomer('Jamuna');

        expect(response.body.error.code).toBe('idempotency_key_reused');
    });

    test('the order of a body’s keys does not matter', async () => {
        const postBody = (body) => admin.post('/customers', body).set('Idempotency-Key', 'key');
        const first = await postBody({ name: 'Padma', industry: 'Retail' });

        const second = await postBody({ industry: 'Retail', name: 'Padma' });

        expect(second.body).toEqual(first.body);
    });

    test.each([
        ['admin', 201],
        ['employee', 403],
    ])(
        'a replay of another employee’s shift by an HR member who became %s gets %i',
        async (role, expectedStatus) => {
            const member = await createLinkedMember(admin, { role: 'hr' });
            const { id: employeeId } = await createTestEmployee(admin);
            const postShift = () =>
                member.post('/attendance', { employeeId }).set('Idempotency-Key', 'key');
            await readBody(postShift());
            await admin.patch(`/memberships/${member.membership.id}`, { role });

            const response = await postShift();

            expect(response.status).toBe(expectedStatus);
        },
    );

    test('a rejected request does not use up its key', async () => {
        await postCustomer('');

        const response = await postCustomer('Padma');

        expect(response.status).toBe(201);
    });

    test('a repeated DELETE returns 204 again', async () => {
        const customer = await createCustomer(admin);
        await admin.delete(`/customers/${customer.id}`).set('Idempotency-Key', 'key');

        const response = await admin
            .delete(`/customers/${customer.id}`)
            .set('Idempotency-Key', 'key');

        expect(response.status).toBe(204);
    });
});

describe('previousValues', () => {
    test('returns 409 with the current record when the stored value matches neither', async () => {
        const customer = await createCustomer(admin, { name: 'Theirs' });

        const response = await admin.patch(`/customers/${customer.id}`, {
            name: 'Mine',
            previousValues: { name: 'Original' },
        });

        expect([response.status, response.body.current]).toEqual([409, customer]);
    });

    test('returns 200 when the stored value already equals the new one', async () => {
        const customer = await createCustomer(admin, { name: 'Mine' });

        const response = await admin.patch(`/customers/${customer.id}`, {
            name: 'Mine',
            previousValues: { name: 'Original' },
        });

        expect(response.status).toBe(200);
    });
});

describe('input', () => {
    test('a PATCH does not reset omitted fields to their defaults', async () => {
        const customer = await createCustomer(admin, { archived: true, industry: 'Retail' });

        const updatedCustomer = await readBody(
            admin.patch(`/customers/${customer.id}`, { name: 'New' }),
        );

        expect(updatedCustomer).toEqual({ ...customer, name: 'New' });
    });

    test('an unknown field gets a field error', async () => {
        const response = await admin.post('/customers', { name: 'Padma', adress: 'Dhaka' });

        expect(Object.keys(response.body.error.fieldErrors)).toEqual(['adress']);
    });

    test('a create ignores a server-owned field', async () => {
        const customer = await createCustomer(admin, { balance: 500 });

        expect(customer.balance).toBe(0);
    });

    test.each(['a\0b', 'a\ud800'])('the unstorable name %j gets 422', async (name) => {
        const response = await admin.post('/customers', { name });

        expect(response.status).toBe(422);
    });

    test('malformed JSON gets 400', async () => {
        const response = await admin.post('/customers', '{"name":');

        expect(response.status).toBe(400);
    });
});

test('another organization’s record gets 404', async () => {
    const customer = await createCustomer(await createTestOrganization(api));

    const response = await admin.patch(`/customers/${customer.id}`, { name: 'Mine' });

    expect(response.status).toBe(404);
});

test('an update stores an audit event with the user and both values', async () => {
    const customer = await createCustomer(admin, { name: 'Old' });

    await admin.patch(`/customers/${customer.id}`, { name: 'New' });

    const event = await api.database.queryRow(sql`
        SELECT user_id, old_values, new_values FROM audit_events
        WHERE record_id = ${customer.id} AND action = 'update'`);
    expect(event).toEqual({
        userId: admin.user.id,
        oldValues: { name: 'Old' },
        newValues: { name: 'New' },
    });
});
