// The demo firm's books, posted day by day so that numbers follow dates.
import { buildCreditLine, buildDebitLine } from '@firmstead/domain/accounting/postings';
import { addCalendarDays, countDaysBetween } from '@firmstead/domain/dates';
import { findChartOfAccounts } from '../../server/src/modules/accounting/accounts.repository.js';
import {
    createDraftInvoice,
    issueInvoice,
} from '../../server/src/modules/accounting/invoices.service.js';
import { postJournalEntries } from '../../server/src/modules/accounting/ledger.service.js';
import { createPayment } from '../../server/src/modules/accounting/payments.service.js';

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

// Amounts are in thousands of taka.
const FOUNDING_ENTRIES = [
    { memo: 'Owner’s investment', debit: BANK, credit: 'Owner’s capital', thousands: 15_000 },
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
    { day: 14, memo: 'VAT paid', debit: 'Tax payable', credit: BANK, range: [360, 400] },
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
    { day: 28, memo: 'Payroll', debit: 'Salaries and wages', credit: BANK, range: [940, 990] },
];

const convertThousands = (thousands) => thousands * 1000 * 100;

const buildEntry = ({ memo, debit, credit, thousands }, date, accountIds) => ({
    date,
    memo,
    sourceType: 'manual',
    lines: [
        buildDebitLine(accountIds[debit], convertThousands(thousands)),
        buildCreditLine(accountIds[credit], convertThousands(thousands)),
    ],
});

const buildInvoice = ({ customers, random, startDate }, date) => {
    const growth = Math.round(countDaysBetween(startDate, date) / 2);
    return {
        customerId: random.pickItem(customers).id,
        taxRate: 15,
        lines: [
            {
                desc: random.pickItem(WORK_DESCRIPTIONS),
                qty: 1,
                unitPrice: convertThousands(random.getInteger(250, 410) + growth),
            },
            {
                desc: 'Site engineer, days',
                qty: random.getInteger(4, 12),
                unitPrice: convertThousands(15),
            },
        ],
    };
};

const planPayments = (invoice, random) => {
    const advance = convertThousands(200);
    return [
        { amount: advance, date: addCalendarDays(invoice.issueDate, random.getInteger(2, 12)) },
        {
            amount: invoice.total - advance,
            date: addCalendarDays(invoice.issueDate, random.getInteger(18, 55)),
        },
    ].map((payment) => ({ ...payment, invoiceId: invoice.id, method: 'Bank transfer' }));
};

export const seedAccounting = async (demo) => {
    const { random, runAsRole, startDate, today } = demo;
    const accounts = await runAsRole('accountant', startDate, findChartOfAccounts);
    const accountIds = Object.fromEntries(accounts.map(({ name, id }) => [name, id]));
    const plannedPayments = [];

    const postDay = async (context) => {
        const date = context.today;
        const day = Number(date.slice(8));
        const monthlyEntries = MONTHLY_ENTRIES.filter((entry) => entry.day === day).map(
            (entry) => ({ ...entry, thousands: random.getInteger(...entry.range) }),
        );
        for (const entry of [...(date === startDate ? FOUNDING_ENTRIES : []), ...monthlyEntries]) {
            await postJournalEntries(context, [buildEntry(entry, date, accountIds)]);
        }
        if (INVOICE_DAYS.includes(day)) {
            const draft = await createDraftInvoice(context, buildInvoice(demo, date));
            plannedPayments.push(...planPayments(await issueInvoice(context, draft), random));
        }
        for (const payment of plannedPayments.filter((planned) => planned.date === date)) {
            await createPayment(context, { ...payment, depositAccountId: accountIds[BANK] });
        }
    };

    for (let date = startDate; date <= today; date = addCalendarDays(date, 1)) {
        await runAsRole('accountant', date, postDay);
    }
    await runAsRole('sales', today, (context) =>
        createDraftInvoice(context, buildInvoice(demo, today)),
    );
    return { accountIds };
};
