import {
    createPayment,
    createTaxedInvoice,
    getNetDebits,
} from '../../../../test/support/accounting.js';
import { createTestOrganization, readBody } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

describe('110 paid as 60 + 50', () => {
    let invoice;
    let payment;

    beforeEach(async () => {
        invoice = await createTaxedInvoice(admin, { issueDate: '2026-03-01' });
        await createPayment(admin, invoice, { amount: 6000, date: '2026-03-02' });
        payment = await createPayment(admin, invoice, { amount: 5000, date: '2026-03-05' });
    });

    const postReversal = (date = '2026-04-02') =>
        admin.post(`/payments/${payment.id}/reverse`, { date });

    test('is partial after the 50 is reversed', async () => {
        await postReversal();

        const { body } = await admin.get(`/invoices/${invoice.id}`);
        expect(body).toMatchObject({ status: 'partial', balance: 5000, settledDate: null });
    });

    test.each([
        ['2026-04-01', 11000],
        ['2026-04-02', 6000],
    ])('after a reversal dated 2026-04-02, Cash on %s is %i', async (date, expectedBalance) => {
        await postReversal('2026-04-02');

        expect((await getNetDebits(admin, date)).Cash).toBe(expectedBalance);
    });

    test('keeps the reversed payment in the list', async () => {
        await postReversal();

        expect((await readBody(admin.get('/payments'))).items).toMatchObject([
            { amount: 5000, reversalDate: '2026-04-02' },
            { amount: 6000, reversalDate: null },
        ]);
    });

    test('returns 422 for a second reversal', async () => {
        await postReversal();

        expect((await postReversal()).body.error.code).toBe('payment_already_reversed');
    });

    test('returns 422 when the reversal precedes the payment', async () => {
        expect((await postReversal('2026-03-04')).body.error.code).toBe('reversal_before_entry');
    });
});
