import sql from 'sql-template-tag';

import {
    createCreditNote,
    createCustomer,
    createDraftInvoice,
    createIssuedInvoice,
    createPayment,
    createPostedEntry,
    createTaxedInvoice,
    getReport,
    postOpeningBalance,
} from '../../../../test/support/accounting.js';
import { createTestOrganization, readBody } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const APRIL = { from: '2026-04-01', to: '2026-04-30' };

const createMarchInvoice = (fields) =>
    createTaxedInvoice(admin, { issueDate: '2026-03-01', dueDate: '2026-03-31', ...fields });

const voidInvoice = (invoice, date) =>
    readBody(admin.post(`/invoices/${invoice.id}/void`, { date }));

const createOpeningInvoice = async () => {
    const { id, total } = await createDraftInvoice(admin, { issueDate: MARCH.from, taxRate: 10 });
    await api.database.queryRows(
        sql`UPDATE invoices SET status = 'issued', number = 'OLD-1' WHERE id = ${id}`,
    );
    await postOpeningBalance(admin, {
        debitAccount: 'Receivables',
        amount: total,
        date: MARCH.from,
        sourceId: id,
        invoiceId: id,
    });
    return { id, total };
};

test('an issued invoice keeps both parties as they were at issue', async () => {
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

describe('receivables ageing', () => {
    const getAgeing = (to) => getReport(admin, 'receivables-ageing', { to });

    test.each([
        ['2026-03-31', 0],
        ['2026-04-01', 1],
        ['2026-04-30', 1],
        ['2026-05-01', 2],
        ['2026-06-29', 3],
        ['2026-06-30', 4],
    ])('on %s, an invoice due on 31 March is in bucket %d', async (to, bucketIndex) => {
        await createMarchInvoice();

        expect((await getAgeing(to)).rows[0].amounts.indexOf(11000)).toBe(bucketIndex);
    });

    test('ignores movements after its date', async () => {
        const invoice = await createMarchInvoice();
        await createPayment(admin, invoice, { amount: 6000, date: '2026-03-31' });
        await createPayment(admin, invoice, { amount: 5000, date: '2026-04-01' });
        await createTaxedInvoice(admin, { issueDate: '2026-04-01' });

        expect((await getAgeing('2026-03-31')).rows).toMatchObject([{ total: 5000 }]);
    });

    test('reconciles a manual entry on Receivables as otherPostings', async () => {
        await createMarchInvoice();
        await createPostedEntry(admin, { debitAccount: 'Receivables', amount: 500 });

        expect(await getAgeing(MARCH.to)).toMatchObject({
            total: 11000,
            otherPostings: 500,
            accountBalance: 11500,
        });
    });

    test('includes an opening invoice until it is voided', async () => {
        const invoice = await createOpeningInvoice();

        await voidInvoice(invoice, APRIL.from);

        expect(await getAgeing(MARCH.to)).toMatchObject({ total: invoice.total, otherPostings: 0 });
        expect(await getAgeing(APRIL.from)).toMatchObject({ total: 0, otherPostings: 0 });
    });
});

describe('tax summary', () => {
    const getTaxSummary = (period = MARCH) => getReport(admin, 'tax-summary', period);

    test('has one row per tax rate', async () => {
        await createMarchInvoice();
        await createMarchInvoice({ taxRate: 7.5 });

        expect((await getTaxSummary()).rows).toMatchObject([
            { taxRate: 10, net: 10000, tax: 1000 },
            { taxRate: 7.5, net: 10000, tax: 750 },
        ]);
    });

    test.each([
        ['credit', 8000, 800],
        ['write_off', 10000, 1000],
    ])('after a %s of 22, has net %d and tax %d', async (kind, totalNet, totalTax) => {
        const invoice = await createMarchInvoice();

        await createCreditNote(admin, invoice, { kind, amount: 2200, date: '2026-03-05' });

        expect(await getTaxSummary()).toMatchObject({ totalNet, totalTax });
    });

    test('counts a void in its own period', async () => {
        await voidInvoice(await createMarchInvoice(), '2026-04-02');

        expect((await getTaxSummary(MARCH)).totalTax).toBe(1000);
        expect((await getTaxSummary(APRIL)).totalTax).toBe(-1000);
    });

    test('omits an opening invoice', async () => {
        await createOpeningInvoice();

        expect((await getTaxSummary()).rows).toEqual([]);
    });

    test('reconciles a tax payment as otherPostings', async () => {
        await createMarchInvoice();
        await createPostedEntry(admin, { debitAccount: 'Tax payable', amount: 400 });

        expect(await getTaxSummary()).toMatchObject({ otherPostings: -400, closingBalance: 600 });
    });
});

describe('customer statement', () => {
    const getStatement = ({ customerId }, period) =>
        getReport(admin, 'customer-statement', { customerId, ...period });

    test('lists each movement with the balance after it', async () => {
        const invoice = await createMarchInvoice();
        const payment = await createPayment(admin, invoice, { amount: 6000, date: '2026-03-01' });
        await admin.post(`/payments/${payment.id}/reverse`, { date: '2026-03-09' });
        await createCreditNote(admin, invoice, { amount: 2200, date: '2026-03-05' });

        expect((await getStatement(invoice, MARCH)).rows).toMatchObject([
            { type: 'invoice', balance: 11000 },
            { type: 'payment', balance: 5000 },
            { type: 'credit', balance: 2800 },
            { type: 'payment_reversal', balance: 8800 },
        ]);
    });

    test('brings forward the earlier balance of only that customer', async () => {
        const invoice = await createMarchInvoice();
        await createMarchInvoice();

        expect(await getStatement(invoice, APRIL)).toMatchObject({
            openingBalance: 11000,
            rows: [],
            bucketTotals: [0, 11000, 0, 0, 0],
        });
    });
});
