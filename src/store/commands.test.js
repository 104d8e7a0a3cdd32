import { createDraftInvoice, createIssuedInvoice } from '../../test/support/accounting';
import { createTestOrganization, readBody } from '../../test/support/clients';
import { createStoreFixture, NO_RETRIES } from '../../test/support/storeFixture';
import { setUpTestApi } from '../../test/support/testApi';
import { ignoreRequestError } from '../services/RequestError';
import { runCommand } from './commands.thunks';
import { updateRecord } from './writes.thunks';

const api = setUpTestApi();
let admin;
let tablet;

beforeEach(async () => {
    admin = await createTestOrganization(api);
    tablet = await createStoreFixture(admin, NO_RETRIES);
});

const sendPayment = (invoice, amount) =>
    tablet
        .dispatch(
            runCommand({
                url: '/payments',
                body: { invoiceId: invoice.id, amount },
                targetId: invoice.id,
            }),
        )
        .catch(ignoreRequestError);

const listPaymentAmounts = async () =>
    (await readBody(admin.get('/payments'))).items.map(({ amount }) => amount);

test.each([
    ['the same', 3000],
    ['an edited', 4000],
])(
    'after a lost response and a restart, retrying %s amount records nothing more',
    async (description, retriedAmount) => {
        const invoice = await createIssuedInvoice(admin);
        tablet.link.addFault({ kind: 'drop_response', method: 'POST', count: 1 });
        await sendPayment(invoice, 3000);
        await tablet.restartStore();

        await sendPayment(invoice, retriedAmount);

        expect(await listPaymentAmounts()).toEqual([3000]);
    },
);

test('two equal payments are both recorded when the first was confirmed', async () => {
    const invoice = await createIssuedInvoice(admin);

    await sendPayment(invoice, 3000);
    await sendPayment(invoice, 3000);

    expect(await listPaymentAmounts()).toEqual([3000, 3000]);
});

test('issuing a draft sends its pending edit first', async () => {
    const draft = await createDraftInvoice(admin, { total: 10000 });
    tablet.link.addFault({ kind: 'drop_request', method: 'PATCH', count: 1 });
    await tablet.dispatch(updateRecord('invoices', draft, { taxRate: 10 }));

    const { data: invoice } = await tablet.dispatch(
        runCommand({ url: `/invoices/${draft.id}/issue` }),
    );

    expect(invoice.total).toBe(11000);
});
