// Field-level comparison of records, for PATCH bodies, conflict detection and audit events.
import isEqual from 'fast-deep-equal';

/** Returns the entries of `values` that differ from `record`. An absent field equals null. */
export const getChangedFields = (record, values) =>
    Object.fromEntries(
        Object.entries(values).filter(
            ([name, value]) => value !== undefined && !isEqual(value, record[name] ?? null),
        ),
    );

/** Returns the fields whose stored value matches neither `changes` nor `previousValues`. */
export const findConflictingFields = (record, changes, previousValues) => {
    const staleValues = getChangedFields(record, previousValues);
    return Object.keys(getChangedFields(record, changes)).filter((name) => name in staleValues);
};
