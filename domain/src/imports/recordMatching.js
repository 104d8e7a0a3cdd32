// Compares the names in a file with each other and with stored records.
import { groupByField, groupByKey } from '../objects.js';
import { foldText, formatCount } from '../text.js';
import { quoteCell } from './importReport.js';

// A trailing "." is an abbreviation's, and a trailing ".0" is a whole number's.
const normalizeText = (text) =>
    foldText(text.normalize('NFKC')).replace(/\s+/g, ' ').trim().replace(/\.0?$/, '');

/** Equal for `texts` that differ only in case, accents, character width and spacing. */
export const buildMatchKey = (...texts) =>
    texts.map((text) => normalizeText(text ?? '')).join('\n');

/** Returns `(text) => items` whose `fieldName` equals that text, or else has its match key. */
export const createLookup = (items, fieldName) => {
    const groups = groupByKey(items, (item) => buildMatchKey(item[fieldName]));
    const exactGroups = groupByField(items, fieldName);
    return (text) => (text && (exactGroups.get(text) ?? groups.get(buildMatchKey(text)))) || [];
};

export const joinTexts = (texts, separator) => texts.filter(Boolean).join(separator) || undefined;

/** Asks about the `rows` that match a stored record, and returns the Set of those to leave out. */
export const chooseSkippedRows = (rows, report) => {
    if (rows.length === 0) {
        return new Set();
    }
    const answer = report.askQuestion(
        'existingRecords',
        `${formatCount(rows.length, 'name is', 'names are')} already in Firmstead, such as ${quoteCell(rows[0].name)}.`,
        { skip: 'Leave them out', add: 'Add them as new records' },
    );
    const skippedRows = answer === 'skip' ? rows : [];
    for (const { rowNumber, name } of skippedRows) {
        report.addWarning(
            rowNumber,
            'name',
            `${quoteCell(name)} already exists, so it’s left out.`,
        );
    }
    return new Set(skippedRows);
};

/** Orders `records` so that each follows the one in its `parentField`. It omits those in or under a cycle. */
export const sortParentsFirst = (records, parentField) => {
    const ids = new Set(records.map(({ id }) => id));
    const childrenByParentId = groupByField(records, parentField);
    const sortedRecords = records.filter((record) => !ids.has(record[parentField]));
    for (let index = 0; index < sortedRecords.length; index += 1) {
        childrenByParentId
            .get(sortedRecords[index].id)
            ?.forEach((child) => sortedRecords.push(child));
    }
    return sortedRecords;
};
