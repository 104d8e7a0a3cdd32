import { isInternalUpdate } from './auditEventFields';

test.each([
    ['hasNextOccurrence', true],
    ['archived', false],
])('for an update of %s, isInternalUpdate is %s', (fieldName, expectedResult) => {
    const event = {
        action: 'update',
        resource: 'obligations',
        oldValues: { [fieldName]: false },
        newValues: { [fieldName]: true },
    };

    expect(isInternalUpdate(event)).toBe(expectedResult);
});
