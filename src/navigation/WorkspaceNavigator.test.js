import { fireEvent, screen } from '@testing-library/react-native';

import { createCustomer, getNetDebits } from '../../test/support/accounting';
import { createTestOrganization } from '../../test/support/clients';
import { setUpTestApi } from '../../test/support/testApi';
import {
    fillFields,
    launchApp,
    pressButtons,
    pressTab,
    resizeWindow,
    searchAndSelect,
    WINDOW_SIZES,
} from '../../test/support/testApp';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
    await createCustomer(admin, { name: 'Padma' });
    await launchApp(admin);
});

test('rotating keeps the selected record', async () => {
    await pressButtons('CRM', 'Padma');

    await resizeWindow(WINDOW_SIZES.portrait);

    expect(screen.getByRole('heading', { name: 'Padma' })).toBeOnTheScreen();
});

test('resizing keeps what was typed in a dialog', async () => {
    await pressButtons('CRM', 'Add customer');
    await fillFields({ Name: 'Jamuna' });

    await resizeWindow(WINDOW_SIZES.phone);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jamuna');
});

test('the sidebar selects the section of an unlisted screen that Home opens', async () => {
    await pressButtons('Open deals: BDT 0');

    expect(await screen.findByRole('button', { name: 'Deals', selected: true })).toBeOnTheScreen();
});

test('a medium window switches between a module’s screens with tabs', async () => {
    await resizeWindow(WINDOW_SIZES.portrait);
    await pressButtons('Accounting');

    await pressTab('Journal');

    expect(await screen.findByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
});

test('on a compact window, Back returns from a record to its list', async () => {
    await resizeWindow(WINDOW_SIZES.phone);

    await pressButtons('Customers', 'Padma', 'Back');

    expect(await screen.findByLabelText('Search customers')).toBeOnTheScreen();
});

test('leaving a changed form through the sidebar asks first', async () => {
    await pressButtons('Accounting', 'Journal', 'New entry');
    await fillFields({ Memo: 'Diesel' });

    await pressButtons('CRM', 'Keep editing');

    expect(await screen.findByLabelText('Memo')).toHaveDisplayValue('Diesel');
});

test('a double tap on Post posts one entry', async () => {
    await pressButtons('Accounting', 'Journal', 'New entry');
    await searchAndSelect('Account, line 1', '6200');
    await searchAndSelect('Account, line 2', '1000');
    await fillFields({ 'Debit, line 1': '100', 'Credit, line 2': '100' });
    const postButton = screen.getByRole('button', { name: 'Post' });

    fireEvent.press(postButton);
    fireEvent.press(postButton);
    await screen.findByRole('heading', { name: 'JE-000001' });

    expect(await getNetDebits(admin)).toEqual({ Rent: 10000, Cash: -10000 });
});
