import { listEventFieldNames } from './auditEvents.js';

test('lists an event’s fields in the resource’s order, then the derived ones', () => {
    const newValues = { end: '2026-03-04', days: 3, start: '2026-03-02' };

    const fieldNames = listEventFieldNames({
        resource: 'leave-requests',
        oldValues: {},
        newValues,
    });

    expect(fieldNames).toEqual(['start', 'end', 'days']);
});
