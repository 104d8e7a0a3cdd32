import {
    createCreditNote,
    createCustomer,
    createDraftInvoice,
    createIssuedInvoice,
    createPayment,
} from '../../../../test/support/accounting.js';
import { createTestOrganization, readBody } from '../../../../test/support/clients.js';
import { createContact, createDeal, createInteraction } from '../../../../test/support/crm.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;
let customerId;

const getCustomer = () => readBody(admin.get(`/customers/${customerId}`));

beforeEach(async () => {
    api.setNow('2027-01-08T04:00:00Z');
    admin = await createTestOrganization(api, { fiscalStartMonth: 7 });
    customerId = (await createCustomer(admin, { name: 'Lakeview' })).id;
});

describe('customers', () => {
    test('balance excludes payments, drafts and void invoices', async () => {
        const invoice = await createIssuedInvoice(admin, { customerId, total: 11000 });
        await createPayment(admin, invoice, { amount: 6000 });
        await createDraftInvoice(admin, { customerId });
        const voidInvoice = await createIssuedInvoice(admin, { customerId });
        await readBody(admin.post(`/invoices/${voidInvoice.id}/void`));

        expect((await getCustomer()).balance).toBe(5000);
    });

    test('balance excludes a credit note', async () => {
        const invoice = await createIssuedInvoice(admin, { customerId, total: 11000 });

        await createCreditNote(admin, invoice, { amount: 1000 });

        expect((await getCustomer()).balance).toBe(10000);
    });

    test('balance includes a reversed payment again', async () => {
        const invoice = await createIssuedInvoice(admin, { customerId, total: 11000 });
        const payment = await createPayment(admin, invoice, { amount: 6000 });

        await readBody(admin.post(`/payments/${payment.id}/reverse`));

        expect((await getCustomer()).balance).toBe(11000);
    });

    test('invoiceCount counts a draft, an issued and a void invoice once each', async () => {
        await createDraftInvoice(admin, { customerId });
        await createIssuedInvoice(admin, { customerId });
        const voidInvoice = await createIssuedInvoice(admin, { customerId });
        await readBody(admin.post(`/invoices/${voidInvoice.id}/void`));

        expect((await getCustomer()).invoiceCount).toBe(3);
    });

    test('invoiceCount follows a draft to its new customer', async () => {
        const draft = await createDraftInvoice(admin);

        await readBody(admin.patch(`/invoices/${draft.id}`, { customerId }));

        const firstCustomer = await readBody(admin.get(`/customers/${draft.customerId}`));
        expect(firstCustomer.invoiceCount).toBe(0);
        expect((await getCustomer()).invoiceCount).toBe(1);
    });

    test('invoiceCount excludes a deleted draft', async () => {
        const draft = await createDraftInvoice(admin, { customerId });

        await readBody(admin.delete(`/invoices/${draft.id}`));

        expect((await getCustomer()).invoiceCount).toBe(0);
    });

    test('paymentCount counts each payment', async () => {
        const invoice = await createIssuedInvoice(admin, { customerId });

        await createPayment(admin, invoice, { amount: 100 });
        await createPayment(admin, invoice, { amount: 200 });

        expect((await getCustomer()).paymentCount).toBe(2);
    });

    test('invoicedThisYear covers the current fiscal year', async () => {
        await createIssuedInvoice(admin, { customerId, total: 100, issueDate: '2026-06-30' });
        await createIssuedInvoice(admin, { customerId, total: 200, issueDate: '2026-07-01' });

        expect((await getCustomer()).invoicedThisYear).toBe(200);
    });

    test('accepts a second customer with the same name', async () => {
        expect((await admin.post('/customers', { name: 'Lakeview' })).status).toBe(201);
    });

    test.each([
        ['an interaction', createInteraction],
        ['a deal', createDeal],
        ['an invoice', createDraftInvoice],
    ])('returns 422 when deleting a customer with %s', async (_description, createRecord) => {
        await createRecord(admin, { customerId });

        const response = await admin.delete(`/customers/${customerId}`);

        expect(response.status).toBe(422);
        expect(response.body.error.fieldErrors.id).toMatch('Archive it instead');
    });

    test('deleting a customer without history deletes its contacts', async () => {
        const contact = await createContact(admin, { customerId });

        await readBody(admin.delete(`/customers/${customerId}`));

        expect((await admin.get(`/contacts/${contact.id}`)).status).toBe(404);
    });
});

describe('contacts', () => {
    test('stores phone as E.164', async () => {
        const contact = await createContact(admin, { phone: '01711-000222' });

        expect(contact.phone).toBe('+8801711000222');
    });

    test('returns 422 when phone is changed to an incomplete number', async () => {
        const contact = await createContact(admin);

        const response = await admin.patch(`/contacts/${contact.id}`, { phone: '12' });

        expect(response.body.error.code).toBe('invalid_phone');
    });

    test('search matches the e-mail address', async () => {
        const contact = await createContact(admin, { email: 'buyer@lakeview.example' });
        await createContact(admin);

        const { items } = await readBody(admin.get('/contacts', { search: 'BUYER@' }));

        expect(items).toEqual([contact]);
    });

    test('returns 422 for a customerId of another organization', async () => {
        const otherAdmin = await createTestOrganization(api);

        const response = await otherAdmin.post('/contacts', { customerId, name: 'Salma' });

        expect(response.body.error.code).toBe('invalid_reference');
    });
});

describe('interactions', () => {
    const UNSAFE_HTML = '<p onclick="a()"><a href="javascript:a()">Hi</a><script>a()</script></p>';

    test('records the author', async () => {
        expect(await createInteraction(admin)).toMatchObject({
            userId: admin.user.id,
            userName: 'Nadia Rahman',
        });
    });

    test('at defaults to the current time', async () => {
        expect((await createInteraction(admin)).at).toMatch('2027-01-08T04');
    });

    test('sanitizes summary on create', async () => {
        expect((await createInteraction(admin, { summary: UNSAFE_HTML })).summary).toBe(
            '<p>Hi</p>',
        );
    });

    test('sanitizes summary on update', async () => {
        const { id } = await createInteraction(admin);

        const response = await admin.patch(`/interactions/${id}`, { summary: UNSAFE_HTML });

        expect(response.body.summary).toBe('<p>Hi</p>');
    });
});
