// A deal's stage and dates in the user's words.
import { isDealOpen, isDealOverdue } from '@firmstead/domain/crm/deals';
import { formatAmount } from '@firmstead/domain/money';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { formatListDate } from '../../utils/dateDisplay';

export const DEAL_STAGE_OPTIONS = [
    { value: 'lead', label: 'Lead', tone: 'neutral' },
    { value: 'qualified', label: 'Qualified', tone: 'info' },
    { value: 'proposal', label: 'Proposal', tone: 'violet' },
    { value: 'won', label: 'Won', tone: 'success' },
    { value: 'lost', label: 'Lost', tone: 'neutral' },
];

export const getDealStatus = (deal) => DEAL_STAGE_OPTIONS.find(({ value }) => value === deal.stage);

/** `deal.hasInvoice` does not count one of the deal's `invoices` that is still in the write queue. */
export const isDealInvoiced = (deal, invoices) =>
    deal.hasInvoice || invoices.some(({ syncStatus }) => syncStatus === 'pending');

/** Unlike isDealInvoiced, this also counts a void invoice. */
export const hasAnyInvoice = (deal, invoices) => deal.hasInvoice || invoices.length > 0;

/** ListRow's props, for a list that spans customers. */
export const getDealRowProps = (deal) => ({
    title: deal.title,
    subtitle: deal.customerName,
    value: formatAmount(deal.value),
    status: getDealStatus(deal),
});

export const describeDealDate = (deal, { today, timeZone }) => {
    if (!isDealOpen(deal)) {
        const closedDate = getLocalDate(deal.stageChangedAt, timeZone);
        return `${getDealStatus(deal).label} ${formatListDate(closedDate, today)}`;
    }
    if (!deal.expectedClose) {
        return 'No close date';
    }
    const dateText = formatListDate(deal.expectedClose, today);
    return isDealOverdue(deal, today) ? `Overdue, ${dateText}` : `Closes ${dateText}`;
};
