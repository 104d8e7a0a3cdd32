import {
    createCustomer,
    createDraftInvoice,
    createIssuedInvoice,
    createPayment,
    getAccountIds,
    getNetDebits,
} from '../../../../test/support/accounting.js';
import { createTestOrganization, readBody } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const LINES = [{ desc: 'Cement', qty: 2, unitPrice: 5000 }];

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

describe('drafts', () => {
    test('changing taxRate recalculates the total', async () => {
        const draft = await createDraftInvoice(admin, { lines: LINES });

        const response = await admin.patch(`/invoices/${draft.id}`, { taxRate: 10 });

        expect(response.body).toMatchObject({ net: 10000, tax: 1000, total: 11000 });
    });

    test('returns a field error for a fractional unitPrice', async () => {
        const draft = await createDraftInvoice(admin);

        const response = await admin.patch(`/invoices/${draft.id}`, {
            lines: [{ ...LINES[0], unitPrice: 100.5 }],
        });

        expect(Object.keys(response.body.error.fieldErrors)).toEqual(['lines.0.unitPrice']);
    });

    test('returns a field error for another organization’s customerId', async () => {
        const customer = await createCustomer(await createTestOrganization(api));

        const response = await admin.post('/invoices', { customerId: customer.id, lines: LINES });

        expect(Object.keys(response.body.error.fieldErrors)).toEqual(['customerId']);
    });
});

describe('issuing', () => {
    test('posts Dr Receivables, Cr Income and Cr Tax payable', async () => {
        await createIssuedInvoice(admin, { lines: LINES, taxRate: 10 });

        expect(await getNetDebits(admin)).toEqual({
            Receivables: 11000,
            Income: -10000,
            'Tax payable': -1000,
        });
    });

    test('credits incomeAccountId when it is set', async () => {
        const accountIds = await getAccountIds(admin);

        await createIssuedInvoice(admin, {
            total: 500,
            incomeAccountId: accountIds['Contract revenue'],
        });

        expect(await getNetDebits(admin)).toEqual({ Receivables: 500, 'Contract revenue': -500 });
    });

    test('issueDate defaults to today in the organization’s time zone', async () => {
        api.setNow('2027-02-28T19:00:00Z');

        const invoice = await createIssuedInvoice(admin);

        expect(invoice.issueDate).toBe('2027-03-01');
    });

    test('simultaneous issues get consecutive numbers', async () => {
        const invoices = await Promise.all(
            [1, 2, 3].map((total) => createIssuedInvoice(admin, { total })),
        );

        expect(invoices.map(({ number }) => number).sort()).toEqual([
            'INV-00001',
            'INV-00002',
            'INV-00003',
        ]);
    });

    test('returns 422 when the total is not positive', async () => {
        const draft = await createDraftInvoice(admin, { total: 0 });

        const response = await admin.post(`/invoices/${draft.id}/issue`);

        expect(response.body.error.code).toBe('total_not_positive');
    });

    test('stores a snapshot of the seller and the buyer', async () => {
        const organizationPath = `/organizations/${admin.organization.id}`;
        await admin.patch(organizationPath, { address: 'Old yard', taxNumber: 'BIN 1' });
        const customer = await createCustomer(admin, { name: 'Padma', address: 'Old mill' });
        const { id } = await createIssuedInvoice(admin, { customerId: customer.id });

        await admin.patch(organizationPath, { address: 'New yard', taxNumber: 'BIN 2' });
        await admin.patch(`/customers/${customer.id}`, { name: 'Jamuna', address: 'New mill' });

        expect(await readBody(admin.get(`/invoices/${id}`))).toMatchObject({
            sellerAddress: 'Old yard',
            sellerTaxNumber: 'BIN 1',
            buyerName: 'Padma',
            buyerAddress: 'Old mill',
        });
    });

    test('an issued invoice cannot be edited', async () => {
        const invoice = await createIssuedInvoice(admin);

        const response = await admin.patch(`/invoices/${invoice.id}`, { taxRate: 5 });

        expect(response.body.error.code).toBe('invoice_not_draft');
    });
});

describe('voiding', () => {
    test('keeps the number', async () => {
        const invoice = await createIssuedInvoice(admin);

        const response = await admin.post(`/invoices/${invoice.id}/void`);

        expect(response.body).toMatchObject({ status: 'void', number: invoice.number, balance: 0 });
    });

    test('reverses the posting', async () => {
        const invoice = await createIssuedInvoice(admin);

        await admin.post(`/invoices/${invoice.id}/void`);

        expect(await getNetDebits(admin)).toEqual({ Receivables: 0, Income: 0 });
    });

    test('returns 422 when the invoice has a payment', async () => {
        const invoice = await createIssuedInvoice(admin);
        await createPayment(admin, invoice, { amount: 1 });

        const response = await admin.post(`/invoices/${invoice.id}/void`);

        expect(response.body.error.code).toBe('invoice_has_settlements');
    });
});

test('a customer’s balance excludes drafts and void invoices', async () => {
    const { customerId } = await createIssuedInvoice(admin, { total: 100 });
    await createDraftInvoice(admin, { customerId, total: 20 });
    const voidedInvoice = await createIssuedInvoice(admin, { customerId, total: 3 });
    await admin.post(`/invoices/${voidedInvoice.id}/void`);

    const customer = await readBody(admin.get(`/customers/${customerId}`));

    expect(customer.balance).toBe(100);
});
