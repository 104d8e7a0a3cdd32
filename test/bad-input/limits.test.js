// Each stated limit accepts its value and rejects the next one.
import { createCustomer, getAccountIds } from '../support/accounting.js';
import { PDF_CONTENT, postAttachment } from '../support/attachments.js';
import { createTestOrganization, describeOutcome } from '../support/clients.js';
import { setUpTestApi } from '../support/testApi.js';

const MEGABYTE = 1024 * 1024;

const api = setUpTestApi();
let admin;

beforeAll(async () => {
    admin = await createTestOrganization(api);
});

const sendJsonBody = (byteCount) => admin.post('/customers', '{"name": "Padma"}'.padEnd(byteCount));

const sendName = (length) => admin.post('/customers', { name: 'x'.repeat(length) });

const sendText = (length) =>
    admin.post('/customers', { name: 'Jamuna', address: 'x'.repeat(length) });

const sendRichText = async (length) => {
    const { id: customerId } = await createCustomer(admin);
    return admin.post('/interactions', { customerId, type: 'note', summary: 'x'.repeat(length) });
};

const sendEntry = async (lineCount) => {
    const line = { accountId: (await getAccountIds(admin)).Cash, debit: 1 };
    return admin.post('/journal', { date: '2026-03-10', lines: Array(lineCount).fill(line) });
};

const sendSalary = (salary) => admin.post('/employees', { name: 'Arif Hasan', salary });

const sendGoalChain = async (depth, parentId) => {
    const response = await admin.post('/goals', { title: 'Grow', due: '2199-01-01', parentId });
    return depth === 1 ? response : sendGoalChain(depth - 1, response.body.id);
};

const sendFile = (byteCount) =>
    postAttachment(admin, { content: Buffer.concat([PDF_CONTENT], byteCount) });

const sendIdempotencyKey = (length) =>
    admin.post('/customers', { name: 'Surma' }).set('Idempotency-Key', 'k'.repeat(length));

const requestPage = (limit) => admin.get('/customers', { limit });

describe.each([
    ['JSON body bytes', MEGABYTE, sendJsonBody, '413 body_too_large'],
    ['name length', 200, sendName, '422 validation_failed'],
    ['text length', 2000, sendText, '422 validation_failed'],
    ['rich text length', 50_000, sendRichText, '422 validation_failed'],
    ['line count', 1000, sendEntry, '422 validation_failed'],
    ['an amount', 9_999_999_999_999, sendSalary, '422 validation_failed'],
    ['tree depth', 10, sendGoalChain, '422 tree_too_deep'],
    ['attachment bytes', 10 * MEGABYTE, sendFile, '413 file_too_large'],
    ['Idempotency-Key length', 200, sendIdempotencyKey, '422 invalid_idempotency_key'],
    ['page size', 500, requestPage, '422 validation_failed'],
])('the limit on %s', (description, limit, sendRequest, expectedOutcome) => {
    test(`accepts ${limit}`, async () => {
        expect(describeOutcome(await sendRequest(limit))).toMatch(/^20[01]$/);
    });

    test(`rejects ${limit + 1} with ${expectedOutcome}`, async () => {
        expect(describeOutcome(await sendRequest(limit + 1))).toBe(expectedOutcome);
    });
});

test('a body nested 100,000 levels deep gets 422', async () => {
    const body = `{"name": ${'['.repeat(100_000)}${']'.repeat(100_000)}}`;

    const response = await admin.post('/customers', body).set('Idempotency-Key', 'nested');

    expect(describeOutcome(response)).toBe('422 validation_failed');
});

test('a body of 300,000 empty lines gets 422', async () => {
    const response = await admin.post('/invoices', { lines: Array(300_000).fill({}) });

    expect(describeOutcome(response)).toBe('422 validation_failed');
});

test('a multipart field with a huge array index gets 400', async () => {
    const response = await postAttachment(admin).field('name[999999999]', 'x');

    expect(describeOutcome(response)).toBe('400 malformed_request');
});

// A list cursor could not name such a record.
test('a timestamp whose UTC date is after 2199 gets 422', async () => {
    const { id: customerId } = await createCustomer(admin);
    const at = '2199-12-31T23:00:00-05:00';

    const response = await admin.post('/interactions', {
        customerId,
        type: 'call',
        summary: 'Called',
        at,
    });

    expect(describeOutcome(response)).toBe('422 validation_failed');
});
