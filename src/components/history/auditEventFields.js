import { listEventFieldNames } from '@firmstead/domain/audit/auditEvents';

// Fields that the server maintains for itself, and that mean nothing to the user.
const INTERNAL_FIELD_PATTERN =
    /^(contentType|dueDay|hasNextOccurrence|ownerResource|size|stageChangedAt|userId|workingDates)$|^(buyer|seller)/;

export const listShownFieldNames = (event) =>
    listEventFieldNames(event).filter((name) => !INTERNAL_FIELD_PATTERN.test(name));

/** Whether `event` is an update of internal fields only. */
export const isInternalUpdate = (event) =>
    event.action === 'update' &&
    listEventFieldNames(event).length > 0 &&
    listShownFieldNames(event).length === 0;
