import { screen, waitFor } from '@testing-library/react-native';

import { MAX_ATTACHMENT_BYTES } from '@firmstead/domain/attachments/attachments';
import { createObligation } from '../../../test/support/accounting';
import { PDF_CONTENT, readSharedFile, setPickedDocument } from '../../../test/support/attachments';
import { createTestOrganization, readBody } from '../../../test/support/clients';
import { setUpTestApi } from '../../../test/support/testApi';
import {
    fillFields,
    launchApp,
    pickDateOrTime,
    pressButtons,
    restartApp,
} from '../../../test/support/testApp';

const api = setUpTestApi();
let admin;
let device;

beforeEach(async () => {
    api.setNow('2026-03-10T06:00:00Z');
    admin = await createTestOrganization(api);
    await createObligation(admin, {
        title: 'VAT return',
        dueDate: '2026-03-15',
        recurrence: 'monthly',
    });
    device = await launchApp(admin);
    await pressButtons('Accounting', 'Compliance');
});

const attachDocument = async (content) => {
    await setPickedDocument(device, { name: 'Receipt.pdf', content });
    await pressButtons('Choose file');
};

const fillNewFiling = async () => {
    await pressButtons('Add filing');
    await fillFields({ Title: 'Trade licence' });
    await pickDateOrTime('Due date', '2026-06-30');
};

const downloadSyncedDocument = async () => {
    await screen.findByText('All changes saved');
    const { items } = await readBody(admin.get('/obligations', { search: 'Trade licence' }));
    return readBody(admin.get(items[0].fileUrl));
};

test('highlights an obligation that is due within 7 days', async () => {
    expect(await screen.findByText('Due in 5 days')).toBeOnTheScreen();
});

test('filing a monthly obligation lists the next', async () => {
    await pressButtons(/VAT return/, 'Mark as filed');

    expect(await screen.findByText('Due 15 Apr')).toBeOnTheScreen();
});

test('an attached document opens in the share sheet', async () => {
    await pressButtons(/VAT return/);
    await attachDocument(PDF_CONTENT);
    await screen.findByText('Document attached');

    await pressButtons(/Receipt.pdf/);

    expect((await waitFor(() => readSharedFile(device))).text).toBe(PDF_CONTENT.toString());
});

test.each([
    ['Choose a PDF, JPEG or PNG file.', Buffer.from('plain text')],
    ['Choose a file of at most 10 MB.', Buffer.alloc(MAX_ATTACHMENT_BYTES + 1)],
])('a rejected document shows "%s"', async (expectedMessage, content) => {
    await pressButtons(/VAT return/);

    await attachDocument(content);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a filing created offline with a document is uploaded after a restart', async () => {
    await screen.findByText('VAT return');
    device.link.disconnect();
    await fillNewFiling();
    await attachDocument(PDF_CONTENT);
    await screen.findByRole('button', { name: 'Remove file' });
    await pressButtons('Save');
    await screen.findByText('Filing saved');

    await restartApp(device);
    device.link.reconnect();

    expect(await downloadSyncedDocument()).toEqual(PDF_CONTENT);
});

test('a filing that is saved during its upload keeps the document', async () => {
    await fillNewFiling();
    device.link.addFault({ kind: 'delay', delayMs: 500 });
    await attachDocument(PDF_CONTENT);
    await screen.findByText('Receipt.pdf');

    await pressButtons('Save');

    await screen.findByText('Filing saved');
    expect(await downloadSyncedDocument()).toEqual(PDF_CONTENT);
});

test('a filing can be saved after its document was rejected', async () => {
    await fillNewFiling();
    await attachDocument(Buffer.from('plain text'));
    await screen.findByText('Choose a PDF, JPEG or PNG file.');

    await pressButtons('Save');

    expect(await screen.findByText('Filing saved')).toBeOnTheScreen();
});

test('an offline filing whose document is later rejected can be saved without it', async () => {
    await screen.findByText('VAT return');
    device.link.disconnect();
    await fillNewFiling();
    await attachDocument(Buffer.from('plain text'));
    await screen.findByRole('button', { name: 'Remove file' });
    await pressButtons('Save');
    await screen.findByText('Filing saved');
    device.link.reconnect();

    await pressButtons(/not saved/i, 'Correct', 'Remove file', 'Remove', 'Save');

    await waitFor(async () => {
        const { items } = await readBody(admin.get('/obligations', { search: 'Trade licence' }));
        expect(items).toMatchObject([{ attachmentId: null }]);
    });
});
