// Filings in every state: filed with a receipt, overdue, due soon and due later.
import { addCalendarDays, addCalendarMonths } from '@firmstead/domain/dates';
import { createObligation } from '../../server/src/modules/accounting/obligations.service.js';
import { createImageAttachment } from './createImageAttachment.js';

const OPEN_OBLIGATIONS = [
    { title: 'Fire safety certificate', dayOffset: -4, recurrence: 'yearly' },
    { title: 'Withholding tax statement', dayOffset: 19, recurrence: 'quarterly' },
    { title: 'Crane inspection report', dayOffset: 41, recurrence: 'none' },
    { title: 'Company income tax return', dayOffset: 66, recurrence: 'yearly' },
    { title: 'Trade licence renewal', dayOffset: 150, recurrence: 'yearly' },
];

const RECEIPT_SVG = `
    <svg xmlns="http://www.w3.org/2000/svg" width="600" height="200" font-family="sans-serif">
        <rect width="600" height="200" fill="white" />
        <text x="40" y="90" font-size="32">VAT return received</text>
        <text x="40" y="135" font-size="20">Meghna Builders</text>
    </svg>`;

/** Filing the last return creates the next, which is due within a week. */
const fileLastVatReturn = async (context) => {
    const attachment = await createImageAttachment(context, {
        ownerResource: 'obligations',
        name: 'Filing receipt.png',
        svg: RECEIPT_SVG,
    });
    await createObligation(context, {
        title: 'VAT return',
        dueDate: context.today,
        recurrence: 'monthly',
        status: 'filed',
        attachmentId: attachment.id,
    });
};

export const seedObligations = async ({ runAsRole, today }) => {
    await runAsRole(
        'accountant',
        addCalendarMonths(addCalendarDays(today, 4), -1),
        fileLastVatReturn,
    );
    await runAsRole('accountant', today, async (context) => {
        for (const { dayOffset, ...fields } of OPEN_OBLIGATIONS) {
            const dueDate = addCalendarDays(today, dayOffset);
            await createObligation(context, { ...fields, dueDate, status: 'open' });
        }
    });
};
