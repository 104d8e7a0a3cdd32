import { screen, waitFor } from '@testing-library/react-native';

import {
    createCustomer,
    createDraftInvoice,
    createPayment,
    createTaxedInvoice,
    getAccountIds,
} from '../../../test/support/accounting';
import { readSharedFile } from '../../../test/support/attachments';
import { createTestOrganization, readBody } from '../../../test/support/clients';
import { listRerenderedInputs } from '../../../test/support/rerenderedInputs';
import { setUpTestApi } from '../../../test/support/testApi';
import {
    fillFields,
    launchApp,
    pressButtons,
    pressMenuItem,
    resizeWindow,
} from '../../../test/support/testApp';

const api = setUpTestApi();
let admin;
let customerId;

beforeEach(async () => {
    admin = await createTestOrganization(api);
    customerId = (await createCustomer(admin, { name: 'Padma Textiles', address: 'Old mill' })).id;
});

const openInvoice = async () => {
    const device = await launchApp(admin);
    await pressButtons('Accounting', 'Invoices', /Padma Textiles/);
    return device;
};

test("saving again after a rejected issue keeps another user's change", async () => {
    const draft = await createDraftInvoice(admin, { customerId, total: 0 });
    await openInvoice();
    await pressButtons('Edit');
    await fillFields({ 'Tax rate, %': '10' });
    await admin.patch(`/invoices/${draft.id}`, { note: 'Net 30' });
    await pressButtons('Issue');
    await screen.findByText('The total must be above zero to issue.');

    await pressButtons('Save draft');
    await screen.findByText('Draft saved');

    expect((await readBody(admin.get(`/invoices/${draft.id}`))).note).toBe('Net 30');
});

test('a credit note reduces the balance', async () => {
    await createTaxedInvoice(admin, { customerId });
    await openInvoice();
    await pressMenuItem('Add credit note');

    await fillFields({ Amount: '22' });
    await pressButtons('Issue credit note');

    expect(await screen.findByLabelText('Balance: 88.00')).toBeOnTheScreen();
});

test('a write-off defaults to the whole balance', async () => {
    await createTaxedInvoice(admin, { customerId });
    await openInvoice();

    await pressMenuItem('Write off');
    await pressButtons('Write off');

    expect(await screen.findByLabelText('Balance: 0.00')).toBeOnTheScreen();
});

test('the payment form shows the current name of the default deposit account', async () => {
    await admin.patch(`/accounts/${(await getAccountIds(admin)).Cash}`, { name: 'Till' });
    await createTaxedInvoice(admin, { customerId });
    await openInvoice();

    await pressButtons('Record payment');

    expect(await screen.findByText('1000 · Till')).toBeOnTheScreen();
});

test('reversing a payment restores the balance', async () => {
    const invoice = await createTaxedInvoice(admin, { customerId });
    await createPayment(admin, invoice, { amount: 6000, method: 'Cheque' });
    await openInvoice();

    await pressButtons(/Cheque/, 'Reverse', 'Reverse payment', 'Back');

    expect(await screen.findByLabelText('Balance: 110.00')).toBeOnTheScreen();
});

test('the invoice PDF has the customer’s address as it was at issue', async () => {
    await createTaxedInvoice(admin, { customerId });
    await admin.patch(`/customers/${customerId}`, { address: 'New mill' });
    const device = await openInvoice();

    await pressButtons('Share PDF');

    expect(await waitFor(() => readSharedFile(device))).toMatchObject({
        name: 'INV-00001.pdf',
        text: expect.stringContaining('Old mill'),
    });
});

test('the statement PDF lists the customer’s invoice', async () => {
    await createTaxedInvoice(admin, { customerId });
    const device = await openInvoice();
    await pressMenuItem('Customer statement');
    await screen.findByLabelText('Closing balance: 110.00');

    await pressButtons('Share PDF');

    expect(await waitFor(() => readSharedFile(device))).toMatchObject({
        name: 'Statement for Padma Textiles.pdf',
        text: expect.stringContaining('INV-00001'),
    });
});

test('a 600-point window lists invoices as rows instead of a table', async () => {
    await createTaxedInvoice(admin, { customerId });
    await launchApp(admin);
    await pressButtons('Accounting', 'Invoices');

    await resizeWindow({ width: 600, height: 960 });

    expect(await screen.findByText(/^INV-00001 · due/)).toBeOnTheScreen();
});

test('a keystroke in a 60-line invoice re-renders one input', async () => {
    const lines = Array(60).fill({ desc: 'Cement', qty: 1, unitPrice: 100 });
    await createDraftInvoice(admin, { customerId, lines });
    await openInvoice();
    await pressButtons('Edit');

    expect(await listRerenderedInputs('Unit price, item 30')).toEqual(['Unit price, item 30']);
});

test('the payment list records a payment for a chosen invoice', async () => {
    await createTaxedInvoice(admin, { customerId });
    await launchApp(admin);
    await pressButtons('Accounting', 'Invoices');
    await pressMenuItem('All payments', 'Payments');

    await pressButtons('Record payment', /Padma Textiles owes 110.00/);
    await screen.findByText('Payment for INV-00001');
    await pressButtons('Record payment');

    expect(await screen.findByText('Payment recorded')).toBeOnTheScreen();
});

test('the form’s footer reports a field error', async () => {
    await launchApp(admin);

    await pressButtons('Accounting', 'Invoices', 'New invoice', 'Issue');

    expect(await screen.findByText('Correct the marked fields first.')).toBeOnTheScreen();
});

test('an account added from a picker is named after the search text', async () => {
    await launchApp(admin);
    await pressButtons('Accounting', 'Journal', 'New entry', 'Account, line 1');
    await fillFields({ Search: 'Courier' });

    await pressButtons('Add account');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Courier');
});
