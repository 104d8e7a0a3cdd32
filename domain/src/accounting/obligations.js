import { addCalendarDays, addCalendarMonths, getMonthEnd } from '../dates.js';
import { defineResource } from '../defineResource.js';
import { buildEnumSchema, dateSchema, idSchema, nameSchema } from '../fields.js';
import { filterByEnum, filterByMaximum } from '../filters.js';

const DUE_SOON_DAY_COUNT = 7;
const LAST_DAY_OF_MONTH = 31;
const MONTH_COUNT_BY_RECURRENCE = { monthly: 1, quarterly: 3, yearly: 12 };

export const UNFILED_OBLIGATION_STATUSES = ['open', 'overdue'];

export const RECURRENCE_LABELS = {
    none: 'Once',
    monthly: 'Monthly',
    quarterly: 'Quarterly',
    yearly: 'Yearly',
};

/** An unfiled obligation is overdue from the day after `dueDate`. */
export const deriveObligationStatus = ({ status, dueDate }, today) => {
    if (status === 'filed') {
        return status;
    }
    return dueDate < today ? 'overdue' : 'open';
};

export const isObligationDueSoon = (obligation, today) =>
    deriveObligationStatus(obligation, today) === 'open' &&
    obligation.dueDate <= addCalendarDays(today, DUE_SOON_DAY_COUNT);

/** The day of the month on which later occurrences fall. A month's last day stays the last day. */
export const getDueDay = (dueDate) =>
    dueDate === getMonthEnd(dueDate) ? LAST_DAY_OF_MONTH : Number(dueDate.slice(8));

/** Uses `dueDay`, not the day of `dueDate`, so that February does not shift later occurrences. */
export const getNextDueDate = ({ dueDate, dueDay, recurrence }) => {
    const monthEnd = getMonthEnd(addCalendarMonths(dueDate, MONTH_COUNT_BY_RECURRENCE[recurrence]));
    const dayCount = Number(monthEnd.slice(8));
    return addCalendarDays(monthEnd, Math.min(dueDay, dayCount) - dayCount);
};

export const obligationResource = defineResource({
    name: 'obligations',
    label: 'Filing',
    fields: {
        title: nameSchema,
        dueDate: dateSchema,
        status: buildEnumSchema(['open', 'filed']),
        recurrence: buildEnumSchema(Object.keys(RECURRENCE_LABELS)),
        attachmentId: idSchema.nullish(),
    },
    defaults: { status: 'open', recurrence: 'none' },
    readOnlyFields: ['fileUrl'],
    filters: {
        status: filterByEnum('status', [...UNFILED_OBLIGATION_STATUSES, 'filed']),
        dueTo: filterByMaximum('dueDate'),
    },
    searchFields: ['title'],
    sortFields: { dueDate: 'date' },
    defaultSort: 'dueDate',
    deriveFields: (obligation, { today }) => ({
        status: deriveObligationStatus(obligation, today),
        filedDate: obligation.status === 'filed' ? (obligation.filedDate ?? today) : null,
    }),
});
