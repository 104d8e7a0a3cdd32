import sql, { raw } from 'sql-template-tag';

import { journalResource } from '@firmstead/domain/accounting/journal';
import { createRepository } from '../../database/createRepository.js';
import { prepareStatement } from '../../database/prepareStatement.js';
import { buildInsertValues } from '../../database/sqlFragments.js';

/** The `entry_id` and `entry_number` of the entry that a row of `tableName` posted. */
export const buildSourceEntryColumns = (tableName, sourceType) => {
    const source = sql`
        FROM journal_entries WHERE org_id = ${raw(tableName)}.org_id
            AND source_type = ${sourceType} AND source_id = ${raw(tableName)}.id
            AND reversal_of IS NULL`;
    return sql`(SELECT id ${source}) AS entry_id, (SELECT number ${source}) AS entry_number`;
};

export const journalRepository = createRepository({
    resource: journalResource,
    tableName: 'journal_entries',
    buildColumns: () => sql`
        number, date, memo, status, source_type, source_id, invoice_id, reversal_of, total, (
            SELECT id FROM journal_entries AS reversal
            WHERE org_id = journal_entries.org_id AND reversal_of = journal_entries.id
        ) AS reversed_by, (
            SELECT coalesce(json_agg(
                json_build_object('accountId', account_id, 'debit', debit, 'credit', credit)
                ORDER BY line_index), '[]')
            FROM journal_lines WHERE org_id = journal_entries.org_id AND entry_id = journal_entries.id
        ) AS lines`,
    buildSearchCondition: (pattern) => sql`search_text LIKE ${pattern}`,
});

/** Returns the entry that an invoice, payment or credit note posted. */
export const getSourceEntry = async (context, sourceTypes, sourceId) => {
    const [entry] = await journalRepository.findRecords(
        context,
        sql`source_type = ANY(${sourceTypes}) AND source_id = ${sourceId} AND reversal_of IS NULL`,
    );
    return entry;
};

export const insertDraftLines = (context, entry, lines) => {
    const rows = lines.map((line, lineIndex) => ({
        ...line,
        lineIndex,
        orgId: entry.orgId,
        entryId: entry.id,
    }));
    return context.database.queryRows(
        prepareStatement(sql`INSERT INTO journal_lines ${buildInsertValues(rows)}`),
    );
};

export const deleteDraftLines = (context, entry) =>
    context.database.queryRows(sql`
        DELETE FROM journal_lines WHERE org_id = ${entry.orgId} AND entry_id = ${entry.id}`);

/** Deletes a draft that its posted version replaces, so it adds no audit event. */
export const deleteReplacedDraft = (context, entry) =>
    context.database.queryRows(
        prepareStatement(sql`
        DELETE FROM journal_entries WHERE org_id = ${entry.orgId} AND id = ${entry.id}`),
    );
