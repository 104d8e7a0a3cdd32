// Evaluates a list query (filters, `search` and `sort`) in memory, with the server's results.
import { foldText } from './text.js';

const DATE_AFTER_EVERY_DATE = '9999-12-31';

const OPERATOR_PREDICATES = {
    equals: (value, operand) => value === operand,
    isOneOf: (value, operand) =>
        Array.isArray(operand) ? operand.includes(value) : value === operand,
    isAtLeast: (value, operand) => value !== null && value >= operand,
    isAtMost: (value, operand) => value !== null && value <= operand,
    isPresent: (value, operand) => (value !== null) === operand,
};

// Folding dominates a search or a sort. A changed record is a new object, so no entry goes stale.
const foldedFieldsByRecord = new WeakMap();

const getFoldedField = (record, field) => {
    if (!foldedFieldsByRecord.has(record)) {
        foldedFieldsByRecord.set(record, {});
    }
    const foldedFields = foldedFieldsByRecord.get(record);
    foldedFields[field] ??= foldText(record[field] ?? '');
    return foldedFields[field];
};

/** Returns the filters of `resource` that `query` sets, each with its `operand`. */
export const getActiveFilters = (resource, query) =>
    Object.entries(resource.filters)
        .filter(([name]) => query[name] !== undefined)
        .map(([name, filter]) => ({ ...filter, operand: query[name] }));

/** `query.sort` is a field name, with a leading '-' for descending order. Ties order by id. */
export const getSortOrder = (resource, query) => {
    const sort = query.sort ?? resource.defaultSort;
    const field = sort.replace('-', '');
    return { field, type: resource.sortFields[field], isDescending: sort.startsWith('-') };
};

export const filterRecords = (resource, records, query) => {
    const filters = getActiveFilters(resource, query);
    const searchText = foldText(query.search?.trim() ?? '');
    const matchesFilters = (record) =>
        filters.every(({ field, operator, operand }) =>
            OPERATOR_PREDICATES[operator](record[field] ?? null, operand),
        );
    const matchesSearch = (record) =>
        searchText === '' ||
        resource.searchFields.some((field) => getFoldedField(record, field).includes(searchText));
    return records.filter((record) => matchesFilters(record) && matchesSearch(record));
};

const compareValues = (first, second) => {
    if (first === second) {
        return 0;
    }
    return first < second ? -1 : 1;
};

const getSortKey = (record, field, type) => {
    switch (type) {
        case 'text':
            return getFoldedField(record, field);
        case 'nullableDate':
            return record[field] ?? DATE_AFTER_EVERY_DATE;
        default:
            return record[field];
    }
};

export const sortRecords = (resource, records, query) => {
    const { field, type, isDescending } = getSortOrder(resource, query);
    const ascendingRecords = records
        .map((record) => ({ record, sortKey: getSortKey(record, field, type) }))
        .sort(
            (first, second) =>
                compareValues(first.sortKey, second.sortKey) ||
                compareValues(first.record.id, second.record.id),
        )
        .map(({ record }) => record);
    return isDescending ? ascendingRecords.reverse() : ascendingRecords;
};

export const queryRecords = (resource, records, query) =>
    sortRecords(resource, filterRecords(resource, records, query), query);
