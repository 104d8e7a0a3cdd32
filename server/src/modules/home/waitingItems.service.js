// Counts what waits for a member, through the repositories that serve the lists themselves.
import { listAllowedWaitingItems } from '@firmstead/domain/home/waitingItems';
import { MAX_PAGE_SIZE } from '@firmstead/domain/limits';
import { hasOtherManager } from '../hr/managers.repository.js';
import { RECORD_READERS } from '../recordReaders.js';

const findIdsForOtherManager = async (context, repository, query) => {
    const { employeeId } = context.membership;
    if (!employeeId || !(await hasOtherManager(context))) {
        return [];
    }
    const ownQuery = { ...query, employeeId, limit: MAX_PAGE_SIZE };
    return (await repository.listRecords(context, ownQuery)).items.map(({ id }) => id);
};

const findFirstRecord = async (context, repository, query, excludedIds) => {
    const page = await repository.listRecords(context, { ...query, limit: excludedIds.length + 1 });
    return page.items.find(({ id }) => !excludedIds.includes(id));
};

const summarizeItem = async (context, item) => {
    const repository = RECORD_READERS[item.resourceName];
    const query = item.buildQuery({
        today: context.today,
        employeeId: context.membership.employeeId,
    });
    const excludedIds = item.needsOtherManager
        ? await findIdsForOtherManager(context, repository, query)
        : [];

    const totals = await repository.getListTotals(context, query, item.amountField);
    const count = totals.count - excludedIds.length;
    const previewQuery = { ...query, sort: item.previewSort };
    const firstRecord =
        item.previewSort && count > 0
            ? await findFirstRecord(context, repository, previewQuery, excludedIds)
            : null;
    return { name: item.name, query, excludedIds, count, amount: totals.amount, firstRecord };
};

export const listWaitingItems = (context) =>
    context.database.readSnapshot(async (database) => {
        const items = [];
        for (const item of listAllowedWaitingItems(context.membership)) {
            items.push(await summarizeItem({ ...context, database }, item));
        }
        return { items };
    });
