// The style sheet and letterhead that every PDF shares.
import { colors } from '../theme/tokens';
import { html } from './html';

const STYLE_SHEET = html`<style>
    @page {
        margin: 16mm 14mm;
    }
    body {
        color: ${colors.primaryText};
        font:
            10pt/1.45 -apple-system,
            Roboto,
            'Noto Sans',
            sans-serif;
        margin: 0;
        overflow-wrap: anywhere;
        -webkit-print-color-adjust: exact;
    }
    header {
        border-bottom: 2pt solid ${colors.accent};
        padding-bottom: 12pt;
    }
    h1,
    h2,
    p {
        margin: 0;
    }
    h1 {
        color: ${colors.accent};
        font-size: 20pt;
        line-height: 1.2;
    }
    h2 {
        font-size: 13pt;
    }
    p,
    td {
        white-space: pre-line;
    }
    section,
    table {
        margin-top: 16pt;
    }
    section,
    tr {
        break-inside: avoid;
    }
    table {
        border-collapse: collapse;
        font-size: 9pt;
        width: 100%;
    }
    table + section,
    .total {
        break-before: avoid;
    }
    table + table {
        break-before: page;
    }
    th,
    td {
        border-bottom: 0.5pt solid ${colors.border};
        padding: 4pt 6pt;
        text-align: left;
        vertical-align: top;
    }
    th {
        background: ${colors.pressedSurface};
        color: ${colors.secondaryText};
        white-space: nowrap;
    }
    .columns {
        display: flex;
        gap: 24pt;
    }
    .columns > * {
        flex: 1;
    }
    .end {
        text-align: right;
    }
    .secondary {
        color: ${colors.secondaryText};
    }
    .unbroken {
        white-space: nowrap;
    }
    .numeric {
        font-variant-numeric: tabular-nums;
        text-align: right;
        white-space: nowrap;
    }
    .heading {
        break-after: avoid;
    }
    .heading td {
        font-weight: 700;
        padding-top: 12pt;
    }
    .subtotal td {
        font-weight: 600;
    }
    .total td {
        border-top: 1pt solid ${colors.primaryText};
        font-weight: 700;
    }
    .pair {
        display: flex;
        gap: 12pt;
        justify-content: space-between;
        padding: 2pt 6pt;
    }
    .highlight {
        background: ${colors.accentTint};
        border-radius: 4pt;
        font-size: 12pt;
        font-weight: 700;
        margin-top: 4pt;
        padding: 6pt;
    }
</style>`;

/** `party` is { address, taxNumber }: an organization or a customer. */
export const renderPartyDetails = ({ address, taxNumber }) => html`
    <p class="secondary">${address}</p>
    <p class="secondary">${taxNumber && `Tax number: ${taxNumber}`}</p>
`;

/** Returns a whole document as a string. `issuer` is { name, address, taxNumber }. */
export const renderPage = ({ issuer, title, subtitle, body }) =>
    html`<!doctype html>
        <html>
            <head>
                <meta charset="utf-8" />
                <title>${title}</title>
                ${STYLE_SHEET}
            </head>
            <body>
                <header class="columns">
                    <div>
                        <h2>${issuer.name}</h2>
                        ${renderPartyDetails(issuer)}
                    </div>
                    <div class="end">
                        <h1>${title}</h1>
                        <p class="secondary">${subtitle}</p>
                    </div>
                </header>
                ${body}
            </body>
        </html>`.markup;
