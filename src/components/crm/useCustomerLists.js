import { useMemo } from 'react';

import { buildTimeline } from '@firmstead/domain/crm/timeline';
import { usePermission } from '../../hooks/usePermission';
import { useCompleteRecordList, useRecordList } from '../../hooks/useRecordList';
import { useSession } from '../../hooks/useSession';
import { combineLoadStates } from '../../utils/loadStates';

/**
 * Returns a customer's lists, each shaped like the result of useRecordList. The records of
 * `timeline` are events. A list that the role may not read is empty, and is never requested.
 */
export const useCustomerLists = (customerId) => {
    const { timeZone } = useSession();
    const query = { customerId };
    const contacts = useCompleteRecordList('contacts', query);
    const deals = useCompleteRecordList('deals', query, { isEnabled: usePermission('deals.read') });
    const interactions = useRecordList('interactions', query, {
        isEnabled: usePermission('interactions.read'),
    });
    // A draft has no issueDate to sort by, and imported invoices share one createdAt.
    const invoices = useRecordList('invoices', { ...query, sort: '-dueDate' });
    const payments = useRecordList('payments', query);

    const events = useMemo(
        () =>
            buildTimeline(
                {
                    interactions: interactions.records,
                    deals: deals.records,
                    invoices: invoices.records,
                    payments: payments.records,
                },
                timeZone,
            ),
        [interactions.records, deals.records, invoices.records, payments.records, timeZone],
    );
    // The first N events are among the first N records of each list.
    const loadNextPage = (visibleCount) =>
        [interactions, invoices, payments].forEach((list) => list.loadNextPage(visibleCount));

    const timeline = {
        ...combineLoadStates(invoices, payments, deals, interactions),
        records: events,
        loadNextPage,
    };
    return { timeline, contacts, deals, invoices, payments };
};
