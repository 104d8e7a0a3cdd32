// The demo firm's books, posted day by day so that numbers follow dates.
import { buildCreditLine, buildDebitLine } from '@firmstead/domain/accounting/postings';
import { addCalendarDays, countDaysBetween } from '@firmstead/domain/dates';
import { isEmployedDuring } from '@firmstead/domain/hr/employees';
import { sumField } from '@firmstead/domain/objects';
import { createCreditNote } from '../../server/src/modules/accounting/creditNotes.service.js';
import {
    createDraftInvoice,
    issueInvoice,
} from '../../server/src/modules/accounting/invoices.service.js';
import { postJournalEntries } from '../../server/src/modules/accounting/ledger.service.js';
import {
    createPayment,
    reversePayment,
} from '../../server/src/modules/accounting/payments.service.js';
import { convertThousands } from './convertThousands.js';

const BANK = 'Bank, current';
const INVOICE_DAYS = [2, 7, 13, 19, 25];
const WORK_DESCRIPTIONS = [
    'Foundation works',
    'Roof structure',
    'Brickwork and plaster',
    'Electrical first fix',
    'Drainage',
    'Floor finishes',
];

const DAILY_GROWTH_THOUSANDS = 0.8;
const ADVANCE_AMOUNT = 20_000_000;

// Each applies to the oldest invoice within maxAgeDays of today. Every other invoice is paid.
const EXCEPTIONAL_OUTCOMES = [
    { maxAgeDays: 300, outcome: 'writtenOff' },
    { maxAgeDays: 150, outcome: 'unpaid' },
    { maxAgeDays: 110, outcome: 'unpaid' },
    { maxAgeDays: 80, outcome: 'unpaid' },
    { maxAgeDays: 45, outcome: 'bounced' },
    { maxAgeDays: 24, outcome: 'credited' },
];

// Amounts are in thousands of taka.
const FOUNDING_ENTRIES = [
    { memo: 'Owner’s investment', debit: BANK, credit: 'Owner’s capital', thousands: 16_000 },
    { memo: 'Equipment loan', debit: BANK, credit: 'Loans', thousands: 5_000 },
    {
        memo: 'Tower crane and mixers',
        debit: 'Plant and equipment',
        credit: BANK,
        thousands: 12_750,
    },
    { memo: 'Reserve', debit: 'Bank, savings', credit: BANK, thousands: 1_500 },
    { memo: 'Site cash float', debit: 'Cash', credit: BANK, thousands: 300 },
];

const MONTHLY_ENTRIES = [
    { day: 1, memo: 'Yard and office rent', debit: 'Rent', credit: BANK, range: [120, 120] },
    {
        day: 4,
        memo: 'Cement, rod and brick',
        debit: 'Building materials',
        credit: 'Payables',
        range: [760, 940],
    },
    { day: 6, memo: 'Cash for the site', debit: 'Cash', credit: BANK, range: [70, 70] },
    {
        day: 9,
        memo: 'Diesel for the site generator',
        debit: 'Fuel and site power',
        credit: 'Cash',
        range: [48, 76],
    },
    { day: 14, memo: 'VAT paid', debit: 'Tax payable', credit: BANK, range: [490, 530] },
    {
        day: 17,
        memo: 'Piling subcontractor',
        debit: 'Subcontractors',
        credit: BANK,
        range: [210, 380],
    },
    { day: 20, memo: 'Electricity and water', debit: 'Utilities', credit: BANK, range: [18, 29] },
    { day: 22, memo: 'Suppliers paid', debit: 'Payables', credit: BANK, range: [750, 800] },
    { day: 24, memo: 'Loan instalment', debit: 'Loans', credit: BANK, range: [100, 100] },
];

const PAYROLL_ENTRY = { day: 28, memo: 'Payroll', debit: 'Salaries and wages', credit: BANK };

const buildEntry = ({ memo, debit, credit, thousands }, date, accountIds) => ({
    date,
    memo,
    sourceType: 'manual',
    lines: [
        buildDebitLine(accountIds[debit], convertThousands(thousands)),
        buildCreditLine(accountIds[credit], convertThousands(thousands)),
    ],
});

const buildPayroll = ({ employees }, date) => {
    const paidEmployees = employees.filter((employee) => isEmployedDuring(employee, date, date));
    return { ...PAYROLL_ENTRY, thousands: sumField(paidEmployees, 'salary') / convertThousands(1) };
};

const buildInvoice = ({ customers, random, startDate }, date) => {
    const growth = Math.round(countDaysBetween(startDate, date) * DAILY_GROWTH_THOUSANDS);
    return {
        customerId: random.pickItem(customers).id,
        taxRate: 15,
        lines: [
            {
                desc: random.pickItem(WORK_DESCRIPTIONS),
                qty: 1,
                unitPrice: convertThousands(random.getInteger(450, 610) + growth),
            },
            {
                desc: 'Site engineer, days',
                qty: random.getInteger(4, 12),
                unitPrice: convertThousands(15),
            },
        ],
    };
};

/** Returns the invoice's later events, each as { date, postEvent(context) }. */
const planInvoiceEvents = ({ accountIds, random }, invoice, outcome) => {
    const planEvent = (dayOffset, postEvent) => ({
        date: addCalendarDays(invoice.issueDate, dayOffset),
        postEvent,
    });
    const payAmount = (context, amount, method = 'Bank transfer') =>
        createPayment(context, {
            invoiceId: invoice.id,
            amount,
            method,
            depositAccountId: accountIds[BANK],
        });
    const creditAmount = (context, amount, kind, reason) =>
        createCreditNote(context, { invoiceId: invoice.id, amount, kind, reason });

    const remainder = invoice.total - ADVANCE_AMOUNT;
    let cheque;
    const eventsByOutcome = {
        paid: [planEvent(random.getInteger(18, 40), (context) => payAmount(context, remainder))],
        unpaid: [],
        credited: [
            planEvent(9, (context) =>
                creditAmount(context, 3_450_000, 'credit', 'Two engineer days not worked'),
            ),
        ],
        writtenOff: [
            planEvent(180, (context) =>
                creditAmount(context, remainder, 'write_off', 'Dispute settled for the advance'),
            ),
        ],
        bounced: [
            planEvent(25, async (context) => {
                cheque = await payAmount(context, remainder, 'Cheque');
            }),
            planEvent(29, (context) => reversePayment(context, cheque, {})),
        ],
    };
    return [
        planEvent(random.getInteger(2, 12), (context) => payAmount(context, ADVANCE_AMOUNT)),
        ...eventsByOutcome[outcome],
    ];
};

export const seedLedger = async (demo) => {
    const { accountIds, random, runAsRole, startDate, today } = demo;
    const plannedEvents = [];
    const remainingExceptions = [...EXCEPTIONAL_OUTCOMES];

    const takeOutcome = (issueDate) =>
        countDaysBetween(issueDate, today) <= remainingExceptions[0]?.maxAgeDays
            ? remainingExceptions.shift().outcome
            : 'paid';

    const postDay = async (context) => {
        const date = context.today;
        const day = Number(date.slice(8));
        const monthlyEntries = MONTHLY_ENTRIES.filter((entry) => entry.day === day).map(
            (entry) => ({ ...entry, thousands: random.getInteger(...entry.range) }),
        );
        const entries = [
            ...(date === startDate ? FOUNDING_ENTRIES : []),
            ...monthlyEntries,
            ...(day === PAYROLL_ENTRY.day ? [buildPayroll(demo, date)] : []),
        ];
        for (const entry of entries) {
            await postJournalEntries(context, [buildEntry(entry, date, accountIds)]);
        }
        if (INVOICE_DAYS.includes(day)) {
            const draft = await createDraftInvoice(context, buildInvoice(demo, date));
            const invoice = await issueInvoice(context, draft);
            plannedEvents.push(...planInvoiceEvents(demo, invoice, takeOutcome(date)));
        }
        for (const { postEvent } of plannedEvents.filter((event) => event.date === date)) {
            await postEvent(context);
        }
    };

    for (let date = startDate; date <= today; date = addCalendarDays(date, 1)) {
        await runAsRole('accountant', date, postDay);
    }
    await runAsRole('sales', today, (context) =>
        createDraftInvoice(context, buildInvoice(demo, today)),
    );
};
