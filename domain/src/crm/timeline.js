// Merges a customer's records of several resources into one history.
import { getLocalDate } from '../timeZones.js';

// `date` is the record's own calendar date, if it has one. `instant` orders events within a day.
const EVENT_TIME_GETTERS = {
    interactions: ({ at }) => ({ instant: at }),
    deals: ({ stageChangedAt }) => ({ instant: stageChangedAt }),
    invoices: ({ issueDate, createdAt }) => ({ date: issueDate, instant: createdAt }),
    payments: ({ date, createdAt }) => ({ date, instant: createdAt }),
};

const buildEvent = (resourceName, record, timeZone) => {
    const { date, instant } = EVENT_TIME_GETTERS[resourceName](record);
    return {
        id: record.id,
        resourceName,
        record,
        date: date ?? getLocalDate(instant, timeZone),
        instant,
    };
};

const getSortKey = ({ date, instant, id }) => `${date} ${instant} ${id}`;

/** Returns [{ id, resourceName, record, date, instant }], newest first. */
export const buildTimeline = (recordsByResource, timeZone) =>
    Object.entries(recordsByResource)
        .flatMap(([resourceName, records]) =>
            records.map((record) => buildEvent(resourceName, record, timeZone)),
        )
        .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
