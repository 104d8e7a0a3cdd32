// Drives the preview in the installed Chromium, for layout tests and screenshots.
import { chromium } from 'playwright-core';
import which from 'which';

import { DEMO_LOGINS, DEMO_ORGANIZATION, DEMO_PASSWORD } from '../seed/demoLogins.js';

// The development bundle starts slowly on a busy machine.
const ACTION_TIMEOUT_MS = 60_000;

export const VIEWPORTS = {
    landscape: { width: 1180, height: 820 },
    portrait: { width: 820, height: 1180 },
    phone: { width: 390, height: 844 },
};

export const launchBrowser = async () => {
    const executablePath =
        process.env.CHROMIUM_PATH ?? (await which('chromium', { nothrow: true }));
    if (!executablePath) {
        throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH.');
    }
    return chromium.launch({
        executablePath,
        args: ['--disable-quic', '--font-render-hinting=none'],
    });
};

export const openPreviewPage = async (browser, { url, viewport }) => {
    const context = await browser.newContext({
        viewport,
        hasTouch: true,
        locale: 'en-GB',
        timezoneId: DEMO_ORGANIZATION.timeZone,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();
    // The first request builds the bundle.
    await page.goto(url, { timeout: 300_000 });
    return page;
};

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getInput = (page, label) => page.getByLabel(label, { exact: true }).last();

export const signInToDemoFirm = async (page, role) => {
    await getInput(page, 'E-mail').fill(DEMO_LOGINS.find((login) => login.role === role).email);
    await getInput(page, 'Password').fill(DEMO_PASSWORD);
    await getButton(page, 'Sign in').click();
    await page.getByRole('button', { name: DEMO_ORGANIZATION.name }).click();
    await page.getByText(/^Good (morning|afternoon|evening)/).waitFor();
};
