// `npm run screenshots`: saves the README's screenshots from a running `npm run dev`.
import { PREVIEW_PORT } from '../ports.js';
import {
    getButton,
    launchBrowser,
    openPreviewPage,
    signInToDemoFirm,
    VIEWPORTS,
} from './browser.js';

const SETTLE_DELAY_MS = 3000;

const browser = await launchBrowser();
const page = await openPreviewPage(browser, {
    url: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: VIEWPORTS.landscape,
});

const saveScreenshot = async (name) => {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `docs/images/${name}.png` });
};

await signInToDemoFirm(page, 'admin');
await saveScreenshot('home');

await getButton(page, 'Accounting').click();
await getButton(page, 'Invoices').click();
await page
    .getByRole('button', { name: /Partial/ })
    .first()
    .click();
await saveScreenshot('invoices');

await getButton(page, 'HR').click();
await getButton(page, 'Attendance').click();
// The current week can be empty.
await getButton(page, 'Previous week').click();
await saveScreenshot('attendance');

await getButton(page, 'CRM').click();
await getButton(page, 'Deals').click();
await saveScreenshot('deals');

await browser.close();
