// Each waiting item's row on Home. `getSubtitle` receives the item and the session.
// With `opensSingleRecord`, a count of 1 opens that record instead of the list.
import { countDaysBetween } from '@firmstead/domain/dates';
import { formatAmount } from '@firmstead/domain/money';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { formatListDate } from '../../utils/dateDisplay';

const formatTotal = ({ amount }, { organization }) =>
    `${organization.currency} ${formatAmount(amount)}`;

const formatAge = (instant, { timeZone, today }) => {
    const dayCount = Math.max(countDaysBetween(getLocalDate(instant, timeZone), today), 0);
    return ['today', 'yesterday'][dayCount] ?? `${dayCount} days ago`;
};

const describeDeadline = (title, date, { today }) =>
    date ? `${title}, ${date < today ? 'was due' : 'due'} ${formatListDate(date, today)}` : title;

const describeAssignment = ({ firstRecord }, session) =>
    describeDeadline(firstRecord.courseTitle, firstRecord.due, session);

export const WAITING_ITEM_DISPLAYS = {
    reviewsToAcknowledge: {
        title: 'Acknowledge your review',
        icon: 'star-outline',
        getSubtitle: ({ firstRecord }) => firstRecord.cycleName,
        opensSingleRecord: true,
    },
    ownTrainingDue: {
        title: 'Finish your training',
        icon: 'school-outline',
        getSubtitle: describeAssignment,
    },
    leaveToApprove: {
        title: 'Leave requests',
        icon: 'calendar-check-outline',
        getSubtitle: ({ firstRecord, count }, session) =>
            `${count > 1 ? 'Oldest sent' : 'Sent'} ${formatAge(firstRecord.createdAt, session)}`,
    },
    missedClockOuts: {
        title: 'Missed clock-outs',
        icon: 'clock-alert-outline',
        getSubtitle: ({ firstRecord }, { today }) =>
            `${firstRecord.employeeName}, ${formatListDate(firstRecord.date, today)}`,
    },
    reviewsToWrite: {
        title: 'Reviews to write',
        icon: 'star-plus-outline',
        getSubtitle: ({ firstRecord }, session) =>
            describeDeadline(firstRecord.cycleName, firstRecord.dueDate, session),
    },
    hiresWithoutSalary: {
        title: 'New hires without a salary',
        icon: 'account-alert-outline',
        getSubtitle: ({ firstRecord }, { today }) =>
            `${firstRecord.name}, hired ${formatListDate(firstRecord.hireDate, today)}`,
    },
    draftInvoices: {
        title: 'Draft invoices',
        icon: 'file-edit-outline',
        getSubtitle: (item, session) => `${formatTotal(item, session)} not issued`,
    },
    overdueInvoices: {
        title: 'Overdue invoices',
        icon: 'file-document-outline',
        getSubtitle: (item, session) => `${formatTotal(item, session)} unpaid`,
    },
    filingsDue: {
        title: 'Filings due',
        icon: 'bank-outline',
        getSubtitle: ({ firstRecord }, session) =>
            describeDeadline(firstRecord.title, firstRecord.dueDate, session),
    },
    dealsToInvoice: {
        title: 'Won deals without an invoice',
        icon: 'handshake-outline',
        getSubtitle: (item, session) => `${formatTotal(item, session)} to bill`,
    },
    staffTrainingDue: {
        title: 'Staff training due',
        icon: 'format-list-checks',
        getSubtitle: describeAssignment,
    },
};
