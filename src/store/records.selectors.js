// Reads records with the write queue applied.
import { createSelector } from '@reduxjs/toolkit';

import { organizationResource } from '@firmstead/domain/organization/organizations';
import { getResource, RESOURCES } from '@firmstead/domain/resources';
import { applyPendingWrites } from './applyPendingWrites';
import { selectCollections, selectStoredRecords } from './cache.slice';
import { selectMembership } from './session.slice';
import { selectUserWrites } from './writeQueue.slice';

const selectOrganizationWrites = createSelector(
    [selectUserWrites, (state) => state.session.orgId],
    (writes, orgId) => writes.filter((write) => write.orgId === orgId),
);

/** Returns `(resourceName, id) => record`, with pending values but without derived fields. */
const selectRecordFinder = createSelector(
    [selectCollections, selectOrganizationWrites],
    (collections, writes) => {
        const pendingValuesById = new Map();
        for (const { recordId, body } of writes.filter((write) => !write.error)) {
            pendingValuesById.set(recordId, { ...pendingValuesById.get(recordId), ...body });
        }
        return (resourceName, id) => {
            const storedRecord = collections[resourceName]?.[id];
            const pendingValues = pendingValuesById.get(id);
            return pendingValues ? { ...storedRecord, ...pendingValues } : storedRecord;
        };
    },
);

const selectDerivationContext = createSelector(
    [selectRecordFinder, selectMembership],
    (findRecord, membership) => ({ findRecord, membership }),
);

const createRecordsSelector = (resource) =>
    createSelector(
        [
            (state) => selectStoredRecords(state, resource.name),
            selectOrganizationWrites,
            selectDerivationContext,
        ],
        (storedRecords, writes, context) =>
            applyPendingWrites(resource, storedRecords, writes, context),
    );

const recordsSelectors = new Map(
    RESOURCES.map((resource) => [resource, createRecordsSelector(resource)]),
);

export const selectRecordsById = (state, resourceName) =>
    recordsSelectors.get(getResource(resourceName))(state);

/** Equals selectRecordsById(state, resourceName)[id], but applies only that record's writes. */
export const selectRecord = (state, resourceName, id) =>
    applyPendingWrites(
        getResource(resourceName),
        { [id]: selectStoredRecords(state, resourceName)[id] },
        selectOrganizationWrites(state).filter(({ recordId }) => recordId === id),
        selectDerivationContext(state),
    )[id];

export const selectOrganization = createSelector(
    [selectMembership, selectOrganizationWrites],
    (membership, writes) => {
        if (!membership) {
            return undefined;
        }
        const { orgId, organization } = membership;
        return applyPendingWrites(organizationResource, { [orgId]: organization }, writes, {
            membership,
        })[orgId];
    },
);

const findStoredTitle = (collections, id) => {
    const resource = RESOURCES.find(({ name }) => collections[name]?.[id]);
    return resource?.getTitle(collections[resource.name][id]);
};

/**
 * Returns the title of the record with `id` in any resource, or undefined if none is queued or
 * stored. It searches all of the user's organizations, because the sync list spans them.
 */
export const selectRecordTitle = (state, id) =>
    selectUserWrites(state).findLast(({ recordId }) => recordId === id)?.title ??
    Object.values(state.cache)
        .map((collections) => findStoredTitle(collections, id))
        .find(Boolean);
