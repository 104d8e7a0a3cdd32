// Plain CRUD on one organization-scoped table. Every change adds an audit event to the context.
import sql, { join, raw } from 'sql-template-tag';
import { v7 as createId } from 'uuid';

import { getChangedFields } from '@firmstead/domain/changes';
import { ForbiddenError, NotFoundError } from '../errors.js';
import { addCreateEvent, addDeleteEvent, addUpdateEvent } from '../modules/audit/auditEvents.js';
import { throwDeleteError, throwSaveError } from './constraintErrors.js';
import { buildPageStatement, buildSearchPattern, queryPage, queryTotals } from './listQuery.js';
import { prepareStatement } from './prepareStatement.js';
import { buildAssignments, buildInsertValues } from './sqlFragments.js';

// A shorter search cannot use a trigram index.
const TRIGRAM_LENGTH = 3;

/**
 * @param resource The domain's description of the resource.
 * @param tableName The table, whose primary key is (org_id, id).
 * @param buildColumns `(context) => sql`: a record's columns after id, org_id and created_at.
 *     It also serves as a RETURNING list, so it reads other tables through subqueries.
 * @param buildSearchCondition `(likePattern, context) => sql`, for `resource.searchFields`.
 *     To search several large tables, return an array of alternatives, one per table.
 * @param buildVisibilityCondition `(context) => sql`: the rows that the member may read.
 */
export const createRepository = ({
    resource,
    tableName,
    buildColumns,
    buildSearchCondition = () => sql`FALSE`,
    buildVisibilityCondition = () => sql`TRUE`,
}) => {
    const table = raw(tableName);
    const buildSelectList = (context) => sql`id, org_id, created_at, ${buildColumns(context)}`;

    const buildListSource = (context, condition) => sql`
        SELECT ${buildSelectList(context)} FROM ${table}
        WHERE org_id = ${context.organization.id}
            AND (${buildVisibilityCondition(context)}) AND (${condition})`;

    const listSearchConditions = (context, { search }) =>
        search ? [buildSearchCondition(buildSearchPattern(search), context)].flat() : [sql`TRUE`];

    // PostgreSQL uses no index for an OR across two tables, so each condition selects a page of ids.
    const buildPageCondition = (context, query) => {
        const conditions = listSearchConditions(context, query);
        if (conditions.length === 1 || query.search.length < TRIGRAM_LENGTH) {
            return join(conditions, ' OR ');
        }
        const idSelections = conditions.map((condition) => {
            const source = buildListSource(context, condition);
            return sql`SELECT id FROM (${buildPageStatement({ resource, source, query })}) AS page`;
        });
        return sql`id = ANY(ARRAY(${join(idSelections, ' UNION ')}))`;
    };

    const listRecords = (context, query) => {
        const source = buildListSource(context, buildPageCondition(context, query));
        return queryPage(context, { resource, source, query });
    };

    /** Returns the { count, amount } of every page of listRecords. `amount` sums `amountField`. */
    const getListTotals = (context, query, amountField) => {
        const source = buildListSource(context, join(listSearchConditions(context, query), ' OR '));
        return queryTotals(context, { resource, source, query, amountField });
    };

    /** Returns every row that meets `condition`, visible to the member or not. For rules only. */
    const findRecords = (context, condition = sql`TRUE`) =>
        context.database.queryRows(sql`
            SELECT ${buildSelectList(context)} FROM ${table}
            WHERE org_id = ${context.organization.id} AND (${condition})`);

    const getRecord = async (context, id) => {
        const row = await context.database.queryRow(
            prepareStatement(sql`
            SELECT ${buildSelectList(context)}, (${buildVisibilityCondition(context)}) AS is_visible
            FROM ${table} WHERE org_id = ${context.organization.id} AND id = ${id}`),
        );
        if (!row) {
            throw new NotFoundError(resource.name, id);
        }
        const { isVisible, ...record } = row;
        if (!isVisible) {
            throw new ForbiddenError(
                `role ${context.membership.role} cannot read ${resource.name} ${id}`,
            );
        }
        return record;
    };

    /** One statement holds at most 65,535 values: rows times fields. */
    const insertRecords = async (context, inputs) => {
        const rows = inputs.map((input) => ({
            ...input,
            id: input.id ?? createId(),
            orgId: context.organization.id,
            createdAt: context.now,
        }));
        const records = await context.database
            .queryRows(
                prepareStatement(
                    sql`INSERT INTO ${table} ${buildInsertValues(rows)} RETURNING ${buildSelectList(context)}`,
                ),
            )
            .catch(throwSaveError);
        records.forEach((record, index) =>
            addCreateEvent(context, resource, record, inputs[index]),
        );
        return records;
    };

    const insertRecord = async (context, input) => (await insertRecords(context, [input]))[0];

    const updateRecord = async (context, record, values) => {
        const changes = getChangedFields(record, values);
        if (Object.keys(changes).length === 0) {
            return record;
        }
        addUpdateEvent(context, resource, record, changes);
        const statement = prepareStatement(sql`
            UPDATE ${table} SET ${buildAssignments(changes)}
            WHERE org_id = ${context.organization.id} AND id = ${record.id}
            RETURNING ${buildSelectList(context)}`);
        return context.database.queryRow(statement).catch(throwSaveError);
    };

    const deleteRecord = async (context, record) => {
        addDeleteEvent(context, resource, record);
        await context.database
            .queryRows(
                sql`DELETE FROM ${table} WHERE org_id = ${context.organization.id} AND id = ${record.id}`,
            )
            .catch(throwDeleteError);
    };

    return {
        listRecords,
        getListTotals,
        findRecords,
        getRecord,
        insertRecord,
        insertRecords,
        updateRecord,
        deleteRecord,
    };
};
