import {
    createCreditNote,
    createPayment,
    createPostedEntry,
    createTaxedInvoice,
    getReport,
} from '../../../../test/support/accounting.js';
import { createTestOrganization, readBody } from '../../../../test/support/clients.js';
import { importFile } from '../../../../test/support/imports.js';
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

    test.each([
        [MARCH.to, 11000],
        [APRIL.from, 0],
    ])('on %s, an imported invoice voided on 1 April totals %i', async (to, total) => {
        await importFile(admin, 'invoices', [
            'Number,Customer,Date,Amount',
            'A-1,Acme,2026-03-01,110',
        ]);
        const { items } = await readBody(admin.get('/invoices'));

        await voidInvoice(items[0], APRIL.from);

        expect(await getAgeing(to)).toMatchObject({ total, otherPostings: 0 });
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

    test.each([
        [MARCH, 1000],
        [APRIL, -1000],
    ])('after a void in April, totalTax for %j is %i', async (period, expectedTax) => {
        await voidInvoice(await createMarchInvoice(), '2026-04-02');

        expect((await getTaxSummary(period)).totalTax).toBe(expectedTax);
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
