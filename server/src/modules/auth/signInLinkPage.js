// The page behind a magic link. Mail scanners follow links, so it never consumes the code.
import { normalizeSignInCode, RESET_PASSWORD } from '@firmstead/domain/auth/credentials';
import { ContentResponse } from '../../http/responses.js';
import { formatSignInCode } from './secrets.js';

export const getLinkTitle = (purpose) =>
    purpose === RESET_PASSWORD ? 'Reset your Firmstead password' : 'Sign in to Firmstead';

/** The link carries a reset's `purpose`, so that any device that opens it asks for a password. */
export const buildLinkQuery = ({ code, purpose }) =>
    purpose === RESET_PASSWORD ? `code=${code}&purpose=${RESET_PASSWORD}` : `code=${code}`;

export const renderSignInLinkPage = (context, input) => {
    // Normalizing leaves only digits and capital letters, so the code is safe in HTML.
    const code = formatSignInCode(normalizeSignInCode(input.code));
    const { purpose } = input;
    const title = getLinkTitle(purpose);
    const content = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
    body { margin: 0; padding: 16px; background: #F4F5F7; color: #101828; font: 15px/1.5 system-ui; }
    main { max-width: 340px; margin: 15vh auto; padding: 32px; background: #FFF; border-radius: 16px; }
    h1 { margin-top: 0; font-size: 24px; }
    a { display: block; padding: 12px; border-radius: 10px; background: #4F46E5; color: #FFF;
        font-weight: 600; text-align: center; text-decoration: none; }
    p { color: #475467; }
    code { font-size: 24px; font-weight: 600; user-select: all; overflow-wrap: anywhere; }
</style>
<main>
    <h1>${title}</h1>
    <a href="firmstead://sign-in?${buildLinkQuery({ code, purpose })}">Open Firmstead</a>
    <p>Is Firmstead on another device? Type this code there:</p>
    <code>${code}</code>
</main>
</html>`;
    return new ContentResponse({ contentType: 'text/html', content });
};
