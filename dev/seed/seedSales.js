// The demo firm's deals and interactions. Most won deals precede, and link to, a seeded invoice.
import { addCalendarDays, getLaterDate } from '@firmstead/domain/dates';
import { invoiceRepository } from '../../server/src/modules/accounting/invoices.repository.js';
import { createDeal, updateDeal } from '../../server/src/modules/crm/deals.service.js';
import { createInteraction } from '../../server/src/modules/crm/interactions.service.js';
import { convertThousands } from './convertThousands.js';

const INVOICES_PER_WON_DEAL = 4;
const SALES_CYCLE_DAY_COUNT = 21;

// Customer, title, value in thousands, stage, days in that stage, days until the expected close.
const UNINVOICED_DEALS = [
    ['Summit Motors', 'Showroom refit', 1850, 'lead', 3, 49],
    ['Harbour Foods', 'Loading dock', 1100, 'lead', 8, 63],
    ['Padma Textiles', 'Staff housing', 2400, 'lead', 15, 112],
    ['Lakeview Clinic', 'Outpatient wing', 4200, 'qualified', 6, 42],
    ['Delta Cold Storage', 'Second cold room', 3100, 'qualified', 19, 56],
    ['Northgate School', 'Science block', 3750, 'proposal', 4, 7],
    ['Riverside Homes', 'Block C roofing', 2250, 'proposal', 26, -5],
    ['Lakeview Clinic', 'Ambulance bay', 900, 'won', 2, -2],
    ['Summit Motors', 'Car park paving', 640, 'lost', 37, -30],
    ['Padma Textiles', 'Dye house floor', 1300, 'lost', 190, -180],
    ['Harbour Foods', 'Boundary wall', 480, 'lost', 410, -400],
];

const INTERACTIONS_BY_STAGE = {
    lead: { type: 'call', summary: '<p>They will send the drawings this week.</p>' },
    qualified: {
        type: 'meeting',
        summary:
            '<p>The budget is <b>approved</b>. They need from us:</p><ul><li>A soil report</li><li>Two references</li></ul>',
    },
    proposal: { type: 'email', summary: '<p>Sent the quotation, valid for <b>30 days</b>.</p>' },
    won: { type: 'call', summary: '<p>They accepted our price. The work order follows.</p>' },
    lost: { type: 'note', summary: '<p>Lost on price. <i>Try again next dry season.</i></p>' },
};

/** Creates a lead with a site visit, then moves it to `stage` on `stageDate`. */
const seedDeal = async ({ runAsRole, startDate }, { stage, stageDate, ...fields }) => {
    const { customerId, title } = fields;
    const leadDate = getLaterDate(addCalendarDays(stageDate, -SALES_CYCLE_DAY_COUNT), startDate);
    const lead = await runAsRole('sales', leadDate, async (context) => {
        const summary = `<p>Walked the site for the ${title.toLowerCase()}.</p>`;
        await createInteraction(context, { customerId, type: 'meeting', summary });
        return createDeal(context, { ...fields, stage: 'lead' });
    });
    return runAsRole('sales', stageDate, async (context) => {
        await createInteraction(context, { customerId, ...INTERACTIONS_BY_STAGE[stage] });
        return updateDeal(context, lead, { stage });
    });
};

const seedInvoicedDeal = async (demo, invoice) => {
    const stageDate = addCalendarDays(invoice.issueDate, -3);
    const deal = await seedDeal(demo, {
        customerId: invoice.customerId,
        title: invoice.lines[0].desc,
        value: invoice.net,
        expectedClose: stageDate,
        stage: 'won',
        stageDate,
    });
    await demo.runAsRole('accountant', invoice.issueDate, (context) =>
        invoiceRepository.updateRecord(context, invoice, { dealId: deal.id }),
    );
};

export const seedSales = async (demo) => {
    const { customers, runAsRole, today } = demo;
    const invoices = await runAsRole('sales', today, (context) =>
        invoiceRepository.findRecords(context),
    );
    const dealInvoices = invoices
        .filter(({ number }) => number)
        .sort((first, second) => first.number.localeCompare(second.number))
        .filter((_invoice, index) => (index + 1) % INVOICES_PER_WON_DEAL === 0);
    for (const invoice of dealInvoices) {
        await seedInvoicedDeal(demo, invoice);
    }

    for (const [
        customerName,
        title,
        thousands,
        stage,
        stageDayCount,
        closeDayCount,
    ] of UNINVOICED_DEALS) {
        await seedDeal(demo, {
            customerId: customers.find(({ name }) => name === customerName).id,
            title,
            value: convertThousands(thousands),
            expectedClose: addCalendarDays(today, closeDayCount),
            stage,
            stageDate: addCalendarDays(today, -stageDayCount),
        });
    }
};
