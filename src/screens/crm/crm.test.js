import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { State } from 'react-native-gesture-handler';
import sql from 'sql-template-tag';

import {
    createCustomer,
    createDraftInvoice,
    createIssuedInvoice,
} from '../../../test/support/accounting';
import { dragCard, moveCard } from '../../../test/support/boardActions';
import { createTestMember, createTestOrganization, readBody } from '../../../test/support/clients';
import { createContact, createDeal, createInteraction } from '../../../test/support/crm';
import { setUpTestApi } from '../../../test/support/testApi';
import {
    fillFields,
    launchApp,
    pressButtons,
    pressLink,
    pressMenuItem,
    pressRadio,
    pressTab,
    renderApp,
} from '../../../test/support/testApp';
import { createTestDevice } from '../../../test/support/testDevice';
import { storeSession } from '../../../test/support/testStore';

const api = setUpTestApi();
let admin;
let sales;
let customerId;

const getDeal = ({ id }) => readBody(sales.get(`/deals/${id}`));

const findHeading = (name) => screen.findByRole('heading', { name });

const launchCrm = async (...buttonNames) => {
    const device = await launchApp(sales);
    await pressButtons('CRM', ...buttonNames);
    return device;
};

beforeEach(async () => {
    admin = await createTestOrganization(api);
    sales = await createTestMember(admin, { role: 'sales' });
    customerId = (await createCustomer(sales, { name: 'Lakeview' })).id;
});

describe('customers', () => {
    test('adding an existing name points to that customer', async () => {
        await launchCrm('Add customer');

        await fillFields({ Name: ' lakeview' });
        await pressButtons('Use that one');

        expect(await findHeading('Lakeview')).toBeOnTheScreen();
    });

    test('a customer with history cannot be deleted, and the menu says why', async () => {
        await createDeal(sales, { customerId });
        await launchCrm('Lakeview');
        await screen.findByText('Science block');

        await pressButtons('More actions');

        expect(await screen.findByRole('menuitem', { name: /only be archived/ })).toBeDisabled();
    });

    test("a contact's impossible phone number is rejected before any request", async () => {
        const { link } = await launchCrm('Lakeview');
        await pressTab('Contacts');
        await pressButtons('Add contact');

        await fillFields({ Name: 'Salma', Phone: '12' });
        await pressButtons('Save');

        expect(await screen.findByText(/^Enter the full number/)).toBeOnTheScreen();
        expect(link.requests.filter(({ method }) => method === 'POST')).toEqual([]);
    });

    test("a contact's call button opens a tel: URL", async () => {
        Linking.openURL.mockResolvedValueOnce();
        await createContact(sales, { customerId, name: 'Salma', phone: '01711-000222' });
        await launchCrm('Lakeview');

        await pressTab(/Contacts/);
        await pressButtons('Call Salma');

        expect(Linking.openURL).toHaveBeenCalledWith('tel:+8801711000222');
    });

    test('offline, the timeline shows a pending interaction beside stored records', async () => {
        const invoice = await createIssuedInvoice(admin, { customerId });
        const device = await launchCrm('Lakeview');
        await screen.findByText(invoice.number);
        device.link.disconnect();

        await pressButtons('Log interaction');
        await fillFields({ Notes: '<p>Roof <b>agreed</b></p>' });
        await pressButtons('Save');

        expect(await screen.findByText('Roof agreed')).toBeOnTheScreen();
        expect(screen.getByText('Pending')).toBeOnTheScreen();
        expect(screen.getByText(invoice.number)).toBeOnTheScreen();
    });

    test('reaching the end of the timeline loads its next page', async () => {
        await api.database.queryRows(sql`
            INSERT INTO interactions (org_id, id, customer_id, type, at, summary, user_id, created_at)
            SELECT ${admin.organization.id}, gen_random_uuid(), ${customerId}, 'call',
                current_date - day_count, '<p>Called</p>', ${sales.user.id}, current_date
            FROM generate_series(1, 60) AS day_count`);
        const { link } = await launchCrm('Lakeview');
        const listTimelineUrls = () =>
            link.requests
                .map(({ originalUrl }) => originalUrl)
                .filter((url) => url.startsWith('/interactions') && url.includes(customerId));
        await screen.findAllByText('Called');

        await waitFor(() => {
            fireEvent(screen.getAllByText('Called')[0], 'endReached');
            expect(listTimelineUrls()).toContainEqual(expect.stringContaining('cursor='));
        });
    });

    test('the editor receives sanitized HTML, whatever is stored', async () => {
        const { id } = await createInteraction(sales, { customerId });
        const html = '<p onclick="a()"><a href="javascript:a()">Hi</a><script>a()</script></p>';
        await api.database.queryRows(
            sql`UPDATE interactions SET summary = ${html} WHERE id = ${id}`,
        );
        await launchCrm('Lakeview');

        await pressMenuItem('Edit', 'Actions for Call');

        expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('<p>Hi</p>');
    });

    test("an accountant's view has no deals or interactions, and requests none", async () => {
        await createIssuedInvoice(admin, { customerId });
        const device = await launchApp(await createTestMember(admin, { role: 'accountant' }));
        await pressButtons('Accounting', 'Invoices', /Lakeview/);
        await createContact(sales, { customerId });

        await pressLink('Lakeview');
        await screen.findByRole('tab', { name: 'Contacts 1' });

        expect(screen.queryByText(/deals/i)).toBeNull();
        expect(device.link.requests.map(({ originalUrl }) => originalUrl).join()).not.toMatch(
            /deals|interactions/,
        );
    });
});

describe('deals', () => {
    describe('a board of 1,000 deals', () => {
        beforeEach(() =>
            api.database.queryRows(sql`
                INSERT INTO deals (org_id, id, customer_id, title, value, stage, stage_changed_at, created_at)
                SELECT ${admin.organization.id}, gen_random_uuid(), ${customerId}, 'Roof', 500, 'lead',
                    current_date, current_date
                FROM generate_series(1, 1000)`),
        );

        test('totals all of them', async () => {
            await launchCrm('Deals');

            expect(await findHeading('Lead, 1,000, BDT 5,000')).toBeOnTheScreen();
        });

        test('mounts only the visible cards', async () => {
            await launchCrm('Deals');

            expect((await screen.findAllByTestId('board-card')).length).toBeLessThan(30);
        });
    });

    test('a cancelled drag leaves the deal in its stage', async () => {
        const deal = await createDeal(sales, { customerId });
        await launchCrm('Deals');

        await dragCard(deal, { columnOffset: 1, columnCount: 5, endState: State.CANCELLED });

        expect(await findHeading(/^Lead, 1,/)).toBeOnTheScreen();
    });

    test('dismissing the invoice prompt keeps the deal won', async () => {
        const deal = await createDeal(sales, { customerId });
        await launchCrm('Deals');
        await moveCard(deal, 'Won');
        await findHeading('Create an invoice?');

        await pressButtons('Not now');

        expect(await getDeal(deal)).toMatchObject({ stage: 'won', hasInvoice: false });
    });

    test('a draft invoice queued offline clears "No invoice yet" from its card', async () => {
        const deal = await createDeal(sales, { customerId });
        const device = await launchCrm('Deals');
        await moveCard(deal, 'Won');
        await screen.findByText('No invoice yet', { includeHiddenElements: true });
        device.link.disconnect();

        await pressButtons('Save draft');

        await waitFor(() => expect(screen.queryByText('Create an invoice?')).toBeNull());
        expect(await screen.findByTestId('board-card')).not.toHaveTextContent(/No invoice yet/);
    });

    test('Dismiss removes the error of a rejected move', async () => {
        const deal = await createDeal(sales, { customerId });
        const device = await launchCrm('Deals');
        device.link.addFault({ kind: 'status', status: 422, method: 'PATCH' });
        await moveCard(deal, 'Qualified');
        await screen.findByText('The server refused this value.');

        await pressButtons('Dismiss');

        expect(screen.queryByText('The server refused this value.')).toBeNull();
    });

    test('the prompt reports an earlier invoice even when the invoices fail to load', async () => {
        const deal = await createDeal(sales, { customerId });
        await createDraftInvoice(sales, { customerId, dealId: deal.id });
        const device = await createTestDevice(api);
        device.link.addFault({ kind: 'status', pathPrefix: '/invoices' });
        await storeSession(device, sales);
        await renderApp(device);
        await pressButtons('CRM', 'Deals');

        await moveCard(deal, 'Won');

        expect(await findHeading('Create another invoice?')).toBeOnTheScreen();
    });

    test('keeping Won in an edit conflict opens the prompt', async () => {
        const deal = await createDeal(sales, { customerId });
        await launchCrm('Deals', /Science block/, 'Move to');
        await readBody(admin.patch(`/deals/${deal.id}`, { stage: 'lost' }));

        await pressButtons('Won');
        await pressRadio(/Won/);
        await pressButtons(/^(Save|Keep|Apply)/);

        expect(await findHeading('Create an invoice?')).toBeOnTheScreen();
    });

    test('winning a deal in its form opens the prompt, with its invoices first', async () => {
        const deal = await createDeal(sales, { customerId });
        await createDraftInvoice(sales, { customerId, dealId: deal.id });
        await launchCrm('Deals', /Science block/);

        await pressButtons('Edit', 'Stage', 'Won', 'Save');

        expect(await findHeading('Already invoiced')).toBeOnTheScreen();
    });

    test("Sales finds the prompt's draft under CRM", async () => {
        const deal = await createDeal(sales, { customerId, value: 375_000 });
        await launchCrm('Deals');
        await moveCard(deal, 'Won');

        await pressButtons('Save draft', 'Invoices');
        await pressTab('Draft');

        expect(await screen.findByText('3,750.00')).toBeOnTheScreen();
    });
});
