import { screen, waitFor } from '@testing-library/react-native';

import { readSharedFile, setPickedDocument } from '../../../test/support/attachments';
import {
    createTestEmployee,
    createTestMember,
    createTestOrganization,
    listItems,
} from '../../../test/support/clients';
import { importFile } from '../../../test/support/imports';
import { setUpTestApi } from '../../../test/support/testApi';
import {
    launchApp,
    pressButtons,
    pressLink,
    pressMenuItem,
    pressRadio,
} from '../../../test/support/testApp';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

const openEmployees = async (client = admin) => {
    const device = await launchApp(client);
    await pressButtons('HR');
    return device;
};

const chooseEmployeeFile = async (lines) => {
    const device = await openEmployees();
    await setPickedDocument(device, { name: 'Staff.csv', content: lines.join('\n') });
    await pressButtons('Import', 'Choose file');
};

test('imports a file once its date order is answered', async () => {
    await chooseEmployeeFile(['Name,Hired', 'Ann Lee,03/04/2026']);

    await pressButtons('Preview');
    await pressRadio('3 April 2026');
    await pressButtons('Import', 'Done');

    expect(await screen.findByText('3 Apr 2026')).toBeOnTheScreen();
});

test('imports a file without a header once a column is chosen', async () => {
    await chooseEmployeeFile(['1|Ann Lee', '2|Ben Roy']);

    await pressButtons('Name', /Column B/, 'Preview', 'Import');

    await screen.findByText('2 employees imported');
    expect(await listItems(admin, '/employees')).toMatchObject([
        { name: 'Ann Lee' },
        { name: 'Ben Roy' },
    ]);
});

test('shows the row and column of an invalid cell', async () => {
    await chooseEmployeeFile(['Name,Pay', 'Ann Lee,lots']);

    await pressButtons('Preview');

    expect(await screen.findByText('Row 2 · Pay')).toBeOnTheScreen();
});

test('disables Import when a cell is invalid', async () => {
    await chooseEmployeeFile(['Name,Pay', 'Ann Lee,lots']);

    await pressButtons('Preview');
    await screen.findByText('Some rows need correcting');

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('shows a warning for a file that was already imported', async () => {
    const lines = ['Name', 'Ann Lee'];
    await importFile(admin, 'employees', lines);

    await chooseEmployeeFile(lines);

    expect(await screen.findByText('This file was already imported')).toBeOnTheScreen();
});

test("shares a template from the empty list's link", async () => {
    const device = await openEmployees();

    await pressLink('Import from a spreadsheet');
    await pressButtons('Share template');

    expect((await waitFor(() => readSharedFile(device))).text).toContain('Name,Job title');
});

test('shares an export for a role that cannot import', async () => {
    await createTestEmployee(admin, { name: 'Ann Lee' });
    const device = await openEmployees(await createTestMember(admin, { role: 'executive' }));

    await pressMenuItem('Export employees as CSV', 'Export');

    expect((await waitFor(() => readSharedFile(device))).text).toContain('Ann Lee');
});

test("shows a record's history with names instead of ids", async () => {
    const manager = await createTestEmployee(admin, { name: 'Ann Lee' });
    const { id } = await createTestEmployee(admin, { name: 'Ben Roy' });
    await admin.patch(`/employees/${id}`, { managerId: manager.id });
    await openEmployees();

    await pressButtons(/Ben Roy/);
    await pressMenuItem('History');

    expect(await screen.findByText('Manager: Empty → Ann Lee')).toBeOnTheScreen();
});

test('filters the audit log by action', async () => {
    const { id } = await createTestEmployee(admin, { name: 'Ann Lee' });
    await admin.delete(`/employees/${id}`);
    await launchApp(admin);

    await pressButtons('Settings', /Audit log/, 'Action', 'Deleted');

    expect(await screen.findByText('Deleted employee: Ann Lee')).toBeOnTheScreen();
    expect(screen.queryByText('Added employee: Ann Lee')).not.toBeOnTheScreen();
});

test('shares the archive from Settings', async () => {
    const device = await launchApp(admin);

    await pressButtons('Settings', /Export everything/);

    expect((await waitFor(() => readSharedFile(device))).text).toContain('accounts.csv');
});
