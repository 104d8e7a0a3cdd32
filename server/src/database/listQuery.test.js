import { customerResource } from '@firmstead/domain/crm/customers';
import { queryRecords } from '@firmstead/domain/listQuery';
import { createCustomer, createIssuedInvoice } from '../../../test/support/accounting.js';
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

test('a search of two tables pages through each match once, in order', async () => {
    const owner = await createTestOrganization(api);
    const matchingCustomer = await createCustomer(owner, { name: 'Depot 00002' });
    await createIssuedInvoice(owner, { total: 100, customerId: matchingCustomer.id });
    await createIssuedInvoice(owner, { total: 200 });
    await createIssuedInvoice(owner, { total: 300 });
    await createIssuedInvoice(owner, { total: 400, customerId: matchingCustomer.id });
    const query = { search: '00002', sort: 'total', limit: 2 };

    const firstPage = await readBody(owner.get('/invoices', query));
    const lastPage = await readBody(
        owner.get('/invoices', { ...query, cursor: firstPage.nextCursor }),
    );

    expect(firstPage.items).toMatchObject([{ total: 100 }, { total: 200, number: 'INV-00002' }]);
    expect(lastPage).toMatchObject({ items: [{ total: 400 }], nextCursor: null });
});

test.each([{ cursor: 'invalid' }, { limit: 501 }, { sort: 'address' }, { colour: 'red' }])(
    'query %j gets 422',
    async (query) => {
        const response = await admin.get('/customers', query);

        expect(response.status).toBe(422);
    },
);
