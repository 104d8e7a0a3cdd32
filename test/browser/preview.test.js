// What only real layout can show. The flows share one file, because starting the preview is slow.
import { getButton, VIEWPORTS } from '../../dev/preview/browser.js';
import { setUpTestPreview } from '../support/testPreview.js';

const openPage = setUpTestPreview();

const getInvoiceRows = (page) => page.getByRole('button', { name: /INV-\d+/ });

const openInvoicesInLandscape = async () => {
    const page = await openPage('accountant', VIEWPORTS.landscape);
    await getButton(page, 'Accounting').click();
    await getButton(page, 'Invoices').click();
    return page;
};

describe('layout', () => {
    test('in landscape, selecting a row narrows the table to a list beside the detail', async () => {
        const page = await openInvoicesInLandscape();

        await getInvoiceRows(page).first().click();
        await getButton(page, 'Record payment').waitFor();

        const listBox = await page.getByRole('tablist').first().boundingBox();
        const titleBox = await page.getByRole('heading', { name: /INV-\d+/ }).boundingBox();
        expect(titleBox.x).toBeGreaterThan(listBox.x + listBox.width);
    });

    test('a list of about 90 invoices mounts only the rows near the viewport', async () => {
        const page = await openInvoicesInLandscape();

        await getInvoiceRows(page).nth(10).waitFor();

        expect(await getInvoiceRows(page).count()).toBeLessThan(40);
    });

    test('on a phone, a short form is a full-width sheet at the bottom', async () => {
        const page = await openPage('admin', VIEWPORTS.phone);
        await getButton(page, 'Settings').click();

        await getButton(page, 'Change password').click();

        const { y, width, height } = await page.getByRole('dialog').boundingBox();
        expect({ width, height: y + height }).toEqual(VIEWPORTS.phone);
    });
});
