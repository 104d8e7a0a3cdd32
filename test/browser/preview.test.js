// What only real layout can show. The flows share one file, because starting the preview is slow.
import { getButton, getInput, VIEWPORTS } from '../../dev/preview/browser.js';
import { setUpTestPreview } from '../support/testPreview.js';
import { getCenter, startTouch, swipeBetween } from '../support/touchInput.js';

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

        const titleBox = await page.getByRole('heading', { name: /INV-\d+/ }).boundingBox();
        const listBox = await page.getByRole('tablist').first().boundingBox();
        expect(titleBox.x).toBeGreaterThan(listBox.x + listBox.width);
    });

    test('a row near the bottom of the table stays in view when the table narrows', async () => {
        const page = await openInvoicesInLandscape();
        const [number] = (await getInvoiceRows(page).nth(11).textContent()).match(/INV-\d{5}/);
        const row = getInvoiceRows(page).filter({ hasText: number });

        await row.click();
        await page.getByRole('heading', { name: new RegExp(number) }).waitFor();

        const rowHandle = await row.elementHandle();
        await page.waitForFunction(
            (element) => element.getBoundingClientRect().bottom <= window.innerHeight,
            rowHandle,
        );
        expect((await row.boundingBox()).y).toBeGreaterThan(0);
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

describe('the deals board under touch', () => {
    const getCard = (page, title) => page.getByTestId('board-card').filter({ hasText: title });

    const getColumnHeading = (page, label) =>
        page.getByRole('heading', { name: new RegExp(`^${label},`) });

    const openBoard = async (viewport) => {
        const page = await openPage('sales', viewport);
        await page.getByRole('button', { name: /^Deals/ }).click();
        return page;
    };

    const liftCard = async (page, title) => {
        const touch = await startTouch(page, await getCenter(getCard(page, title)));
        await page.getByTestId('dragged-card').waitFor();
        return touch;
    };

    test('dragging a card to Won opens the invoice prompt with its value', async () => {
        const page = await openBoard(VIEWPORTS.landscape);
        const wonColumnPoint = await getCenter(getColumnHeading(page, 'Won'));
        const touch = await liftCard(page, 'Science block');

        await touch.moveTo(wonColumnPoint);
        await touch.endTouch();

        expect(await getInput(page, 'Amount, BDT').inputValue()).toBe('3,750,000.00');
    });

    test('holding a card at the edge scrolls to the last column', async () => {
        const page = await openBoard(VIEWPORTS.phone);
        const touch = await liftCard(page, 'Showroom refit');

        await touch.moveTo({ x: VIEWPORTS.phone.width - 2, y: 400 });
        await page.waitForFunction(
            (heading) => heading.getBoundingClientRect().right < window.innerWidth,
            await getColumnHeading(page, 'Lost').elementHandle(),
        );
        await touch.endTouch();

        expect(await page.getByText(/^Moved to/).textContent()).toBe('Moved to Lost');
    });

    test('a swipe that starts on a card scrolls the board', async () => {
        const page = await openBoard(VIEWPORTS.phone);
        const card = getCard(page, 'Loading dock');
        const startPoint = await getCenter(card);

        await swipeBetween(page, startPoint, { ...startPoint, x: 10 });

        expect((await card.boundingBox()).x).toBeLessThan(0);
    });
});
