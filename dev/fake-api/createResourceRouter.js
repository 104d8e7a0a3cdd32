// REST for every resource of the domain, on Maps.
import express from 'express';
import { v7 as createId } from 'uuid';

import {
    assertEntryIsDraft,
    assertEntryPostable,
    formatEntryNumber,
} from '@firmstead/domain/accounting/journal';
import { findConflictingFields } from '@firmstead/domain/changes';
import { queryRecords } from '@firmstead/domain/listQuery';
import { hasPermission, isKnownPermission } from '@firmstead/domain/permissions';
import { getResource, RESOURCES } from '@firmstead/domain/resources';
import { getLocalDate } from '@firmstead/domain/timeZones';
import { parseInput } from '@firmstead/domain/validation';
import { EditConflictError, ForbiddenError, NotFoundError } from '../../server/src/errors.js';

const requirePermission = (permission) => (request, response, next) => {
    const { membership } = response.locals;
    const isMember = request.get('X-Org-Id') === membership.orgId;
    if (!isMember || !isKnownPermission(permission) || !hasPermission(membership, permission)) {
        throw new ForbiddenError(`role ${membership.role} lacks permission ${permission}`);
    }
    next();
};

const createRecordStore = () => {
    const collections = new Map(RESOURCES.map(({ name }) => [name, new Map()]));
    const findRecord = (name, id) => collections.get(name).get(id);
    return {
        listRecords: (name) => [...collections.get(name).values()],
        deleteRecord: (name, record) => collections.get(name).delete(record.id),
        getRecord: (name, id) => {
            if (!findRecord(name, id)) {
                throw new NotFoundError(name, id);
            }
            return findRecord(name, id);
        },
        saveRecord: (name, values, membership, changes = values) => {
            const now = new Date().toISOString();
            const today = getLocalDate(now, membership.organization.timeZone);
            const record = {
                ...values,
                ...getResource(name).deriveFields(values, {
                    findRecord,
                    membership,
                    changes,
                    now,
                    today,
                }),
            };
            collections.get(name).set(record.id, record);
            return record;
        },
    };
};

const addResourceRoutes = (
    router,
    store,
    { name, defaults, createSchema, updateSchema, querySchema },
) => {
    router.get(`/${name}`, requirePermission(`${name}.read`), (request, response) => {
        const query = parseInput(querySchema, request.query);
        const records = queryRecords(getResource(name), store.listRecords(name), query);
        const startIndex = Number(query.cursor ?? 0);
        const endIndex = startIndex + query.limit;
        response.json({
            items: records.slice(startIndex, endIndex),
            nextCursor: endIndex < records.length ? String(endIndex) : null,
        });
    });
    router.get(`/${name}/:id`, requirePermission(`${name}.read`), (request, response) => {
        response.json(store.getRecord(name, request.params.id));
    });
    router.post(`/${name}`, requirePermission(`${name}.create`), (request, response) => {
        const { membership } = response.locals;
        const serverFields = {
            id: createId(),
            orgId: membership.orgId,
            createdAt: new Date().toISOString(),
        };
        const values = { ...serverFields, ...defaults, ...parseInput(createSchema, request.body) };
        response.status(201).json(store.saveRecord(name, values, membership));
    });
    router.patch(`/${name}/:id`, requirePermission(`${name}.update`), (request, response) => {
        const record = store.getRecord(name, request.params.id);
        const { previousValues = {}, ...changes } = parseInput(updateSchema, request.body);
        const conflictingFields = findConflictingFields(record, changes, previousValues);
        if (conflictingFields.length > 0) {
            throw new EditConflictError(conflictingFields, record);
        }
        response.json(
            store.saveRecord(name, { ...record, ...changes }, response.locals.membership, changes),
        );
    });
    router.delete(`/${name}/:id`, requirePermission(`${name}.delete`), (request, response) => {
        store.deleteRecord(name, store.getRecord(name, request.params.id));
        response.status(204).end();
    });
};

export const createResourceRouter = () => {
    const router = express.Router();
    const store = createRecordStore();
    RESOURCES.forEach((resource) => addResourceRoutes(router, store, resource));

    router.post('/journal/:id/post', requirePermission('journal.post'), (request, response) => {
        const entry = store.getRecord('journal', request.params.id);
        assertEntryIsDraft(entry);
        assertEntryPostable(entry);
        const postedCount = store.listRecords('journal').filter(({ number }) => number).length;
        const postedEntry = {
            ...entry,
            status: 'posted',
            number: formatEntryNumber(postedCount + 1),
        };
        response.json(store.saveRecord('journal', postedEntry, response.locals.membership));
    });
    return router;
};
