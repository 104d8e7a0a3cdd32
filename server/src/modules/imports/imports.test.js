import { randomUUID } from 'node:crypto';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@firmstead/domain/imports/importOptions';
import {
    createIssuedInvoice,
    createPayment,
    getNetDebits,
    getReport,
} from '../../../../test/support/accounting.js';
import { createTestOrganization, listItems, readBody } from '../../../../test/support/clients.js';
import { buildWorkbook, importFile, postImport } from '../../../../test/support/imports.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const CUSTOMER_LINES = ['Name,E-mail', 'Acme,ann@example.com', 'Bolt,'];
const INVOICE_HEADER = 'Number,Customer,Date,Amount';
const INVOICE_LINES = [INVOICE_HEADER, 'INV-00007,Acme,2026-05-01,60', 'A-2,Bolt,2026-06-01,40'];

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

const importInvoices = () => importFile(admin, 'invoices', INVOICE_LINES);

const importBalances = (lines, openingDate = '2026-06-30') =>
    importFile(admin, 'accounts', ['Name,Balance', ...lines], { openingDate });

describe('requests', () => {
    test('derives the mapping when the request has only a file', async () => {
        const result = await importFile(admin, 'customers', CUSTOMER_LINES);

        expect(result).toMatchObject({
            importedCount: 2,
            mapping: { name: 0, email: 1 },
            errors: [],
        });
    });

    test('creates a contact from a customer’s e-mail column', async () => {
        await importFile(admin, 'customers', CUSTOMER_LINES);

        expect(await listItems(admin, '/contacts')).toMatchObject([
            { customerName: 'Acme', email: 'ann@example.com' },
        ]);
    });

    test('imports a workbook', async () => {
        await importFile(
            admin,
            'employees',
            buildWorkbook([
                ['Name', 'Salary'],
                ['Ann', 1234.5],
            ]),
        );

        expect(await listItems(admin, '/employees')).toMatchObject([
            { name: 'Ann', salary: 123450 },
        ]);
    });

    test('stores nothing on a dry run', async () => {
        const result = await importFile(admin, 'customers', CUSTOMER_LINES, { dryRun: true });

        expect(result).toMatchObject({ importedCount: 0, recordCount: 2 });
        expect(await listItems(admin, '/customers')).toEqual([]);
    });

    test('returns 422 with the row and column of an invalid cell', async () => {
        const response = await postImport(admin, 'customers', [
            ...CUSTOMER_LINES,
            'Cobb,not-an-address',
        ]);

        expect(response.status).toBe(422);
        expect(response.body).toMatchObject({
            importedCount: 0,
            errors: [{ row: 4, column: 'E-mail' }],
        });
    });

    test('stores nothing when one row is invalid', async () => {
        await postImport(admin, 'customers', [...CUSTOMER_LINES, 'Cobb,not-an-address']);

        expect(await listItems(admin, '/customers')).toEqual([]);
    });

    test('returns 422 while a question is unanswered', async () => {
        const response = await postImport(admin, 'employees', ['Name,Hired', 'Ann,03/04/2026']);

        expect(response.body.error.code).toBe('import_is_ambiguous');
    });

    test('imports once when a request is retried', async () => {
        const key = randomUUID();
        const sendImport = () =>
            readBody(postImport(admin, 'customers', CUSTOMER_LINES).set('Idempotency-Key', key));

        const results = [await sendImport(), await sendImport()];

        expect(results[1]).toEqual(results[0]);
        expect(await listItems(admin, '/customers')).toHaveLength(2);
    });

    test('returns 422 for a file that was already imported', async () => {
        await importFile(admin, 'customers', CUSTOMER_LINES);

        const response = await postImport(admin, 'customers', CUSTOMER_LINES);

        expect(response.body.error.code).toBe('file_already_imported');
    });

    test('accepts one of two simultaneous opening balances for an account', async () => {
        const responses = await Promise.all(
            [5, 6].map((amount) =>
                postImport(admin, 'accounts', ['Name,Balance', `Cash,${amount}`]),
            ),
        );

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
    });

    test.each([
        ['rows', Buffer.from(`Name${'\nAcme'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`)],
        ['bytes', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')],
    ])('returns 413 for too many %s', async (_, content) => {
        expect((await postImport(admin, 'customers', content)).status).toBe(413);
    });
});

describe('ledger', () => {
    test('posts imported entries to imported accounts', async () => {
        await importFile(admin, 'accounts', ['Account', 'Assets:Checking', 'Income:Grants']);

        await importFile(admin, 'journal', [
            'Date,Account,Debit,Credit',
            '2026-01-31,Assets:Checking,0.30,',
            ',Income:Grants,,0.30',
        ]);

        expect(await getNetDebits(admin)).toEqual({ 'Assets:Checking': 30, 'Income:Grants': -30 });
    });

    test('exchanges the codes of two starter accounts', async () => {
        await importFile(admin, 'accounts', ['Code,Name', '1100,Cash', '1000,Receivables']);

        expect(await listItems(admin, '/accounts', { search: '1100' })).toMatchObject([
            { systemRole: 'cash' },
        ]);
    });

    test('counts an opening balance as opening cash, not as a movement', async () => {
        await importBalances(['Cash,100']);

        const report = await getReport(admin, 'cash-flow', {
            from: '2026-01-01',
            to: '2026-12-31',
        });

        expect(report).toMatchObject({ openingCash: 10000, netFinancing: 0, closingCash: 10000 });
    });

    test('omits an opening balance from the forecast history', async () => {
        await importBalances(['Income,100']);

        const forecast = await readBody(
            admin.get('/forecast', { accountType: 'income', months: 1, asOf: '2026-09-15' }),
        );

        expect(forecast.actuals).toEqual([]);
    });

    test('posts unpaid invoices against opening equity', async () => {
        await importInvoices();

        expect(await getNetDebits(admin)).toEqual({ Receivables: 10000, 'Opening equity': -10000 });
    });

    test('counts Receivables once when the invoices follow its balance', async () => {
        await importBalances(['Accounts receivable,100']);

        await importInvoices();

        expect((await getNetDebits(admin))['Accounts receivable']).toBe(10000);
    });

    test.each([
        [100, 10000],
        [130, 13000],
        [70, 10000],
    ])(
        'after invoices of 100 and a balance of %i, Receivables is %i minor units',
        async (balance, expectedAmount) => {
            await importInvoices();

            await importBalances([`Receivables,${balance}`]);

            expect((await getNetDebits(admin)).Receivables).toBe(expectedAmount);
        },
    );

    test('counts Receivables once when the invoices come in two files', async () => {
        await importBalances(['Receivables,130']);
        await importInvoices();

        await importFile(admin, 'invoices', [INVOICE_HEADER, 'A-3,Acme,2026-06-02,30']);

        expect((await getNetDebits(admin)).Receivables).toBe(13000);
    });

    test.each([true, false])(
        'reports a stored invoice number when dryRun is %s',
        async (dryRun) => {
            await importInvoices();
            const lines = [INVOICE_HEADER, 'A-3,Acme,2026-06-02,30', 'A-2,Acme,2026-06-02,30'];

            const response = await postImport(admin, 'invoices', lines, { dryRun });

            expect(response.body.errors).toMatchObject([{ row: 3, field: 'number' }]);
        },
    );

    test('reports the number that a simultaneous import has taken', async () => {
        const responses = await Promise.all(
            [5, 6].map((amount) =>
                postImport(admin, 'invoices', [INVOICE_HEADER, `A-1,Acme,2026-06-02,${amount}`]),
            ),
        );

        expect(responses.flatMap(({ body }) => body.errors)).toMatchObject([{ field: 'number' }]);
    });

    test('adds imported invoices to their customers’ balances', async () => {
        await importFile(admin, 'invoices', [...INVOICE_LINES, 'A-3,Acme,2026-06-02,30']);

        expect(await listItems(admin, '/customers')).toMatchObject([
            { name: 'Acme', balance: 9000 },
            { name: 'Bolt', balance: 4000 },
        ]);
    });

    test('accepts a payment on an imported invoice', async () => {
        await importInvoices();
        const [invoice] = await listItems(admin, '/invoices', { search: 'A-2' });

        await createPayment(admin, invoice, { amount: 4000, date: '2026-07-01' });

        expect(await getNetDebits(admin)).toMatchObject({ Cash: 4000, Receivables: 6000 });
    });

    test('the tax summary omits imported invoices and their voids', async () => {
        await importInvoices();
        const [invoice] = await listItems(admin, '/invoices');
        await readBody(admin.post(`/invoices/${invoice.id}/void`, { date: '2026-07-01' }));

        const report = await getReport(admin, 'tax-summary', {
            from: '2026-01-01',
            to: '2026-12-31',
        });

        expect(report.rows).toEqual([]);
    });

    test('issues INV-00008 after INV-00007 was imported', async () => {
        await importInvoices();

        expect((await createIssuedInvoice(admin)).number).toBe('INV-00008');
    });
});
