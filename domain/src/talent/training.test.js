import { deriveAssignmentStatus } from './training.js';

test.each([
    [{ due: '2027-01-07' }, 'overdue'],
    [{ due: '2027-01-08' }, 'due_soon'],
    [{ due: '2027-01-15' }, 'due_soon'],
    [{ due: '2027-01-16' }, 'assigned'],
    [{ due: null }, 'assigned'],
    [{ due: '2027-01-07', completedAt: '2027-01-08T04:00:00.000Z' }, 'completed'],
])('on 2027-01-08, the status of %j is %s', (assignment, expectedStatus) => {
    expect(deriveAssignmentStatus(assignment, '2027-01-08')).toBe(expectedStatus);
});
