import { screen, waitFor } from '@testing-library/react-native';

import { createCustomer, createPayment, createTaxedInvoice } from '../support/accounting';
import { createTestOrganization } from '../support/clients';
import { setUpTestApi } from '../support/testApi';
import { fillFields, launchApp, pressButtons, searchAndSelect } from '../support/testApp';

const api = setUpTestApi();

const submitPayment = async (amountText) => {
    await pressButtons('Record payment');
    await fillFields({ Amount: amountText });
    await pressButtons('Record payment');
};

// The status shows twice: in the list's row and in the detail's header.
const waitForInvoiceStatus = (label) =>
    waitFor(() => expect(screen.getAllByLabelText(`Status: ${label}`)).toHaveLength(2));

test('Acceptance check 2: Unbalanced entry', async () => {
    await launchApp(await createTestOrganization(api));
    await pressButtons('Accounting', 'Journal', 'New entry');

    await fillFields({ 'Debit, line 1': '100', 'Credit, line 2': '90' });

    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
    expect(screen.getByText('Debits must equal credits')).toBeOnTheScreen();
});

test('Acceptance check 3: Invoice payments', async () => {
    const admin = await createTestOrganization(api);
    await createCustomer(admin, { name: 'Lakeview Clinic' });
    await launchApp(admin);
    await pressButtons('Accounting', 'Invoices', 'New invoice');
    await searchAndSelect('Customer', 'Lakeview');
    await fillFields({
        'Description, item 1': 'Cement',
        'Quantity, item 1': '2',
        'Unit price, item 1': '50',
        'Tax rate, %': '10',
    });
    await pressButtons('Issue');
    expect(await screen.findByLabelText('Total, BDT: 110.00')).toBeOnTheScreen();

    await submitPayment('60');
    await waitForInvoiceStatus('Partial');

    await submitPayment('50');
    await waitForInvoiceStatus('Paid');

    await submitPayment('1');
    expect(await screen.findByText('This invoice is already paid in full.')).toBeOnTheScreen();
});

test('Acceptance check 4: Trial balance', async () => {
    const admin = await createTestOrganization(api);
    const invoice = await createTaxedInvoice(admin);
    await createPayment(admin, invoice, { amount: 6000 });
    await createPayment(admin, invoice, { amount: 5000 });
    await launchApp(admin);

    await pressButtons('Accounting', 'Reports');

    expect(
        await screen.findByLabelText('1000 · Cash: debit 110.00, credit 0.00'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: debit 110.00, credit 110.00')).toBeOnTheScreen();
});
