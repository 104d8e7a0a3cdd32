import { EXPORT_TABLES } from '@firmstead/domain/exports/exportTables';
import { omitFields } from '@firmstead/domain/objects';
import { RESOURCES } from '@firmstead/domain/resources';
import {
    createCustomer,
    createIssuedInvoice,
    createObligation,
    getAccountIds,
} from '../../../../test/support/accounting.js';
import { createAttachment, PDF_CONTENT } from '../../../../test/support/attachments.js';
import {
    createTestEmployee,
    createTestMember,
    createTestOrganization,
    readBody,
} from '../../../../test/support/clients.js';
import { createGoal } from '../../../../test/support/epm.js';
import { createLinkedMember, createReview } from '../../../../test/support/hr.js';
import {
    downloadArchive,
    downloadExport,
    importFile,
    parseCsv,
    readExportRows,
} from '../../../../test/support/imports.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

test('every resource has an export table', () => {
    const exportedNames = EXPORT_TABLES.map(({ resourceName }) => resourceName);

    expect(exportedNames).toEqual(expect.arrayContaining(RESOURCES.map(({ name }) => name)));
});

describe('tables', () => {
    test('omits the title of a parent goal that the employee may not read', async () => {
        const member = await createLinkedMember(admin);
        const objective = await createGoal(admin, { title: 'Sell the firm' });
        await createGoal(admin, {
            title: 'Audit',
            parentId: objective.id,
            ownerId: member.employee.id,
        });

        const [row] = await readExportRows(member, 'goals');

        expect(Object.values(row)).toContain('Audit');
        expect(Object.values(row)).not.toContain('Sell the firm');
    });

    test('exports every page of a list', async () => {
        await importFile(admin, 'customers', [
            'Name',
            ...Array.from({ length: 501 }, (_, index) => `Shop ${index}`),
        ]);

        expect(await readExportRows(admin, 'customers')).toHaveLength(501);
    });

    test("applies the list's query", async () => {
        await createCustomer(admin, { name: 'Acme' });
        await createCustomer(admin, { name: 'Bolt' });

        expect(await readExportRows(admin, 'customers', { search: 'bolt' })).toMatchObject([
            { Customer: 'Bolt' },
        ]);
    });

    test('escapes a name that would run as a formula', async () => {
        await createCustomer(admin, { name: '=1+1' });

        expect(await readExportRows(admin, 'customers')).toMatchObject([{ Customer: "'=1+1" }]);
    });

    test("names an interaction's customer", async () => {
        const { id: customerId } = await createCustomer(admin, { name: 'Acme' });
        await admin.post('/interactions', { customerId, type: 'call', summary: 'Called' });

        expect(await readExportRows(admin, 'interactions')).toMatchObject([{ Customer: 'Acme' }]);
    });

    test('writes rich text as plain text', async () => {
        const { id: customerId } = await createCustomer(admin);
        await admin.post('/interactions', {
            customerId,
            type: 'call',
            summary: '<b>Tea</b> &amp; talk',
        });

        expect(await readExportRows(admin, 'interactions')).toMatchObject([
            { Summary: 'Tea & talk' },
        ]);
    });
});

describe('roles', () => {
    test('omits the salary column for an executive', async () => {
        await createTestEmployee(admin, { salary: 500000 });

        const [row] = await readExportRows(
            await createTestMember(admin, { role: 'executive' }),
            'employees',
        );

        expect(row).not.toHaveProperty('Salary');
    });

    test('returns 403 for a filter on a redacted field', async () => {
        const executive = await createTestMember(admin, { role: 'executive' });

        expect((await executive.get('/exports/employees', { hasSalary: true })).status).toBe(403);
    });

    test("exports only an employee's own record", async () => {
        await createTestEmployee(admin, { name: 'Colleague' });
        const member = await createLinkedMember(admin);

        expect(await readExportRows(member, 'employees')).toMatchObject([
            { ID: member.membership.employeeId },
        ]);
    });

    test("omits an employee's draft review", async () => {
        const member = await createLinkedMember(admin);
        await createReview({ admin, member }, { status: 'draft' });

        expect(await readExportRows(member, 'reviews')).toEqual([]);
    });
});

describe('import into a new organization', () => {
    const readRowsWithoutIds = async (client, tableName) =>
        (await readExportRows(client, tableName)).map((row) =>
            omitFields(row, ['ID', 'Manager ID']),
        );

    const copyToNewOrganization = async (tableName) => {
        const otherAdmin = await createTestOrganization(api, { country: 'US' });
        await importFile(otherAdmin, tableName, await downloadExport(admin, tableName));
        return readRowsWithoutIds(otherAdmin, tableName);
    };

    test('keeps customers and their contacts unchanged', async () => {
        const { id: customerId } = await createCustomer(admin, {
            name: '=Acme, "Ltd"',
            address: '1 High St\nঢাকা',
            industry: 'N/A',
        });
        await createCustomer(admin, { name: "'+Plus", taxNumber: '007', archived: true });
        await admin.post('/contacts', { customerId, name: 'Ann', phone: '01711000000' });
        await admin.post('/contacts', { customerId, name: 'Ben', email: 'ben@example.com' });

        expect(await copyToNewOrganization('customers')).toEqual(
            await readRowsWithoutIds(admin, 'customers'),
        );
    });

    test('keeps employees and their managers unchanged', async () => {
        const { id: managerId } = await createTestEmployee(admin, {
            name: 'Zara',
            salary: 123456,
            phone: '01711000000',
        });
        await createTestEmployee(admin, { name: '@Arif', managerId, endDate: '2021-03-04' });

        expect(await copyToNewOrganization('employees')).toEqual(
            await readRowsWithoutIds(admin, 'employees'),
        );
    });

    test('keeps accounts and their balances unchanged', async () => {
        const accountIds = await getAccountIds(admin);
        await createIssuedInvoice(admin);
        await readBody(
            admin.patch(`/accounts/${accountIds.Receivables}`, {
                name: 'Owed to us',
                code: '1111',
            }),
        );
        await readBody(
            admin.patch(`/accounts/${accountIds.Rent}`, { name: 'Yard rent', archived: true }),
        );
        await readBody(
            admin.post('/accounts', {
                code: '0042',
                name: 'Bank deposit',
                type: 'asset',
                parentId: accountIds.Cash,
            }),
        );

        expect(await copyToNewOrganization('accounts')).toEqual(
            await readRowsWithoutIds(admin, 'accounts'),
        );
    });
});

describe('archive', () => {
    test('contains every table', async () => {
        await createIssuedInvoice(admin, { total: 11000 });

        const files = await downloadArchive(admin);

        expect(Object.keys(files)).toEqual(EXPORT_TABLES.map(({ name }) => `${name}.csv`));
        expect(parseCsv(files['invoices.csv'])).toMatchObject([
            { Number: 'INV-00001', Total: '110.00' },
        ]);
    });

    test('contains each attachment', async () => {
        const { id: attachmentId } = await createAttachment(admin);
        await createObligation(admin, { attachmentId });

        const files = await downloadArchive(admin);

        expect(Buffer.from(files[`attachments/${attachmentId}/Receipt.pdf`])).toEqual(PDF_CONTENT);
    });
});
