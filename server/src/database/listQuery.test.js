import { customerResource } from '@firmstead/domain/crm/customers';
import { queryRecords } from '@firmstead/domain/listQuery';
import { createCustomer } from '../../../test/support/accounting.js';
import { createTestOrganization, readBody } from '../../../test/support/clients.js';
import { setUpTestApi } from '../../../test/support/testApi.js';

const NAMES = ['Zenith', 'école Müller', 'Delta 100%', 'delta_one', 'ΩMEGA', 'পদ্মা', 'Apex'];

const api = setUpTestApi();
let admin;
let customers;

beforeAll(async () => {
    admin = await createTestOrganization(api);
    customers = await Promise.all(NAMES.map((name) => createCustomer(admin, { name })));
});

const listNames = async (query) => {
    const { items, nextCursor } = await readBody(admin.get('/customers', { limit: 2, ...query }));
    const laterNames = nextCursor ? await listNames({ ...query, cursor: nextCursor }) : [];
    return [...items.map(({ name }) => name), ...laterNames];
};

test.each(['name', '-name', 'industry', '-balance', 'createdAt'])(
    'pages sorted by %s have the order that the app computes',
    async (sort) => {
        const expectedNames = queryRecords(customerResource, customers, { sort }).map(
            ({ name }) => name,
        );

        expect(await listNames({ sort })).toEqual(expectedNames);
    },
);

test.each([
    ['ECOLE muller', ['école Müller']],
    ['ωmega', ['ΩMEGA']],
    ['%', ['Delta 100%']],
    ['_', ['delta_one']],
])('search "%s" finds %j', async (search, expectedNames) => {
    expect(await listNames({ search })).toEqual(expectedNames);
});

test.each([{ cursor: 'invalid' }, { limit: 501 }, { sort: 'address' }, { colour: 'red' }])(
    'query %j gets 422',
    async (query) => {
        const response = await admin.get('/customers', query);

        expect(response.status).toBe(422);
    },
);
