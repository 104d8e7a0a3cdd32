import { screen, waitFor } from '@testing-library/react-native';

import { createCustomer, createIssuedInvoice } from '../../../test/support/accounting';
import {
    createTestEmployee,
    createTestMember,
    createTestOrganization,
} from '../../../test/support/clients';
import { createContact, createDeal } from '../../../test/support/crm';
import { createHomeFixture } from '../../../test/support/home';
import { createLinkedMember, createPendingLeave } from '../../../test/support/hr';
import { createCandidate } from '../../../test/support/talent';
import { setUpTestApi } from '../../../test/support/testApi';
import {
    fillFields,
    launchApp,
    pressButtons,
    renderApp,
    resizeWindow,
    WINDOW_SIZES,
} from '../../../test/support/testApp';
import { createTestDevice } from '../../../test/support/testDevice';
import { storeSession } from '../../../test/support/testStore';

const SEARCH_LABEL = 'Search people, customers, invoices';

const api = setUpTestApi();

/** Strategies are the last list that an admin's device loads for offline use. */
const waitForPrefetch = (device) =>
    waitFor(() => expect(device.link.requests.map(({ path }) => path)).toContain('/strategies'));

test.each([
    ['admin', 'Leave requests'],
    ['admin', 'Missed clock-outs'],
    ['admin', 'Reviews to write'],
    ['admin', 'New hires without a salary'],
    ['admin', 'Draft invoices'],
    ['admin', 'Overdue invoices'],
    ['admin', 'Filings due'],
    ['admin', 'Won deals without an invoice'],
    ['admin', 'Staff training due'],
    ['member', 'Acknowledge your review'],
    ['member', 'Finish your training'],
])('the %s’s row "%s" opens only the counted record', async (clientName, title) => {
    await launchApp((await createHomeFixture(api))[clientName]);

    await pressButtons(title);

    expect(await screen.findByText('Counted')).toBeOnTheScreen();
    expect(screen.queryByText('Ignored')).not.toBeOnTheScreen();
});

test('Leave requests opens without the request that the member may not approve', async () => {
    const { admin, annualLeave } = await createHomeFixture(api);
    const member = await createLinkedMember(admin, { role: 'hr', name: 'Shirin Alam' });
    await createPendingLeave({ member, annualLeave });
    await launchApp(member);

    await pressButtons('Leave requests');

    expect(await screen.findByText('Counted')).toBeOnTheScreen();
    expect(screen.queryByText('Shirin Alam')).not.toBeOnTheScreen();
});

test('Home shows one Retry when nothing has loaded', async () => {
    const admin = await createTestOrganization(api);
    const device = await createTestDevice(api);
    await storeSession(device, admin);
    device.link.addFault({ kind: 'status', status: 500 });

    await renderApp(device);

    await screen.findByText(/^Something went wrong/);
    await waitFor(() => expect(screen.getAllByText(/^Something went wrong/)).toHaveLength(1));
});

test('Home shows a pending clock-in when nothing has loaded', async () => {
    const { member } = await createHomeFixture(api);
    const device = await createTestDevice(api);
    await storeSession(device, member);
    device.link.disconnect();
    await renderApp(device);
    await waitFor(() => expect(screen.queryByText('Waiting for you')).not.toBeOnTheScreen());

    await pressButtons('Clock in');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('a first step opens the record that it saves', async () => {
    await launchApp(await createTestOrganization(api));

    await pressButtons('Add your first customer');
    await fillFields({ Name: 'Padma' });
    await pressButtons('Save');

    expect(await screen.findByRole('heading', { name: 'Padma' })).toBeOnTheScreen();
});

test('Show all widens a list that Home has narrowed', async () => {
    await launchApp((await createHomeFixture(api)).admin);

    await pressButtons('Filings due', 'Show all');

    expect(await screen.findByText('Ignored')).toBeOnTheScreen();
});

test.each([
    ['Cash balance: BDT 60', 'Cash', 'Receivables'],
    ['Open deals: BDT 3,750', 'Proposal', 'Won'],
    ['Goals on track: 1', 'Ahead', 'Behind'],
])(
    'the tile "%s" opens a list with %s and without %s',
    async (label, includedText, excludedText) => {
        await launchApp((await createHomeFixture(api)).admin);

        await pressButtons(label);

        expect(await screen.findByRole('button', { name: includedText })).toBeOnTheScreen();
        expect(screen.queryByText(excludedText)).not.toBeOnTheScreen();
    },
);

test('the sidebar’s count follows a pending write', async () => {
    const device = await launchApp((await createHomeFixture(api)).admin);
    await screen.findByRole('button', { name: 'HR', value: { text: '4 waiting' } });
    await waitForPrefetch(device);
    await pressButtons('Leave requests', 'Counted');
    device.link.disconnect();

    await pressButtons('Approve', 'Home');

    expect(
        await screen.findByRole('button', { name: 'HR', value: { text: '3 waiting' } }),
    ).toBeOnTheScreen();
});

test('a compact window shows the remaining annual leave', async () => {
    await resizeWindow(WINDOW_SIZES.phone);

    await launchApp((await createHomeFixture(api)).member);

    expect(await screen.findByText('20 days left')).toBeOnTheScreen();
});

test('a compact window lists the role’s module before My work', async () => {
    await resizeWindow(WINDOW_SIZES.phone);
    await launchApp(await createTestMember(await createTestOrganization(api), { role: 'sales' }));

    const [firstHeading] = await screen.findAllByRole('heading', { name: /^(CRM|My work)$/ });

    expect(firstHeading).toHaveTextContent('CRM');
});

test('a first step leaves Home once it is done', async () => {
    await launchApp(await createTestOrganization(api));

    await pressButtons('Add your first customer');
    await fillFields({ Name: 'Padma' });
    await pressButtons('Save', 'Back');
    await screen.findByText('Write your first invoice');

    await waitFor(() =>
        expect(screen.queryByText('Add your first customer')).not.toBeOnTheScreen(),
    );
});

describe('search', () => {
    let admin;

    // The first heading is the screen's title.
    const getResultGroups = () =>
        screen
            .getAllByRole('heading')
            .slice(1)
            .map(({ props }) => props.children);

    beforeEach(async () => {
        admin = await createTestOrganization(api);
        const { id: customerId } = await createCustomer(admin, { name: 'Café José' });
        await createContact(admin, { customerId, name: 'José Lima' });
        await createDeal(admin, { customerId });
        await createIssuedInvoice(admin, { customerId });
        await createTestEmployee(admin, { name: 'José Costa' });
        await createCandidate(admin, { name: 'José Silva' });
    });

    test('covers six resources, ignoring case and accents', async () => {
        await launchApp(admin);

        await fillFields({ [SEARCH_LABEL]: 'JOSE' });

        await waitFor(() =>
            expect(getResultGroups()).toEqual([
                'Employees',
                'Customers',
                'Contacts',
                'Deals',
                'Invoices',
                'Candidates',
            ]),
        );
    });

    test('covers only what the role may read', async () => {
        await launchApp(await createTestMember(admin, { role: 'talent' }));

        await fillFields({ 'Search people': 'jose' });

        await waitFor(() => expect(getResultGroups()).toEqual(['Employees', 'Candidates']));
    });

    test('opens a stored record while offline', async () => {
        const device = await launchApp(admin);
        await waitForPrefetch(device);
        device.link.disconnect();

        await fillFields({ [SEARCH_LABEL]: 'jose silva' });
        await pressButtons('José Silva');

        expect(await screen.findByRole('heading', { name: 'José Silva' })).toBeOnTheScreen();
    });

    test('says when nothing matches', async () => {
        await launchApp(admin);

        await fillFields({ [SEARCH_LABEL]: '100%' });

        expect(await screen.findByText('Nothing matches “100%”.')).toBeOnTheScreen();
    });
});
