import {
    createCustomer,
    createDraftInvoice,
    createIssuedInvoice,
} from '../../../../test/support/accounting.js';
import { createTestOrganization, readBody } from '../../../../test/support/clients.js';
import { createDeal } from '../../../../test/support/crm.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

const getInvoiceFields = (deal) => ({ customerId: deal.customerId, dealId: deal.id });

const listUninvoicedDeals = async () =>
    (await readBody(admin.get('/deals', { stage: 'won', hasInvoice: false }))).items;

beforeEach(async () => {
    api.setNow('2027-01-08T04:00:00Z');
    admin = await createTestOrganization(api);
});

test.each([
    [{ stage: 'won' }, '2027-02-01'],
    [{ stage: 'lead', title: 'Library' }, '2027-01-08'],
])('after PATCH %j on 2027-02-01, stageChangedAt is on %s', async (changes, expectedDate) => {
    const deal = await createDeal(admin);
    api.setNow('2027-02-01T04:00:00Z');

    const response = await admin.patch(`/deals/${deal.id}`, changes);

    expect(response.body.stageChangedAt).toMatch(expectedDate);
});

test('a draft counts as the invoice of a won deal', async () => {
    const deal = await createDeal(admin, { stage: 'won' });

    await createDraftInvoice(admin, getInvoiceFields(deal));

    expect(await listUninvoicedDeals()).toEqual([]);
});

test('a void invoice does not count as the invoice of a won deal', async () => {
    const deal = await createDeal(admin, { stage: 'won' });
    const invoice = await createIssuedInvoice(admin, getInvoiceFields(deal));

    await readBody(admin.post(`/invoices/${invoice.id}/void`));

    expect(await listUninvoicedDeals()).toEqual([deal]);
});

test('deleting its only draft invoice makes a won deal uninvoiced again', async () => {
    const deal = await createDeal(admin, { stage: 'won' });
    const invoice = await createDraftInvoice(admin, getInvoiceFields(deal));

    await readBody(admin.delete(`/invoices/${invoice.id}`));

    expect(await listUninvoicedDeals()).toMatchObject([{ id: deal.id }]);
});

test("changing an invoice's dealId leaves only its earlier deal uninvoiced", async () => {
    const firstDeal = await createDeal(admin, { stage: 'won' });
    const secondDeal = await createDeal(admin, { stage: 'won', customerId: firstDeal.customerId });
    const invoice = await createDraftInvoice(admin, getInvoiceFields(firstDeal));

    await readBody(admin.patch(`/invoices/${invoice.id}`, { dealId: secondDeal.id }));

    expect(await listUninvoicedDeals()).toMatchObject([{ id: firstDeal.id }]);
});

test('returns 422 when changing the customer of an invoiced deal', async () => {
    const deal = await createDeal(admin);
    await createDraftInvoice(admin, getInvoiceFields(deal));
    const customer = await createCustomer(admin);

    const response = await admin.patch(`/deals/${deal.id}`, { customerId: customer.id });

    expect(response.body.error.code).toBe('deal_has_invoice');
});

test('stage totals count and sum each stage', async () => {
    await createDeal(admin, { value: 100 });
    await createDeal(admin, { value: 250 });
    await createDeal(admin, { value: 900, stage: 'won' });

    const { items } = await readBody(admin.get('/deals/stage-totals'));

    expect(items).toEqual([
        { stage: 'lead', count: 2, value: 350 },
        { stage: 'won', count: 1, value: 900 },
    ]);
});

test("stage totals apply search to the customer's name", async () => {
    const customer = await createCustomer(admin, { name: 'Lakeview' });
    await createDeal(admin, { value: 100, customerId: customer.id });
    await createDeal(admin, { value: 250 });

    const { items } = await readBody(admin.get('/deals/stage-totals', { search: 'lakev' }));

    expect(items).toEqual([{ stage: 'lead', count: 1, value: 100 }]);
});

test('openDealsValue sums lead, qualified and proposal', async () => {
    const valuesByStage = { lead: 1, qualified: 20, proposal: 300, won: 4000, lost: 50000 };
    for (const [stage, value] of Object.entries(valuesByStage)) {
        await createDeal(admin, { stage, value });
    }

    expect((await readBody(admin.get('/dashboard'))).openDealsValue).toBe(321);
});
