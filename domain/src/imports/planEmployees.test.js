import { randomUUID } from 'node:crypto';

import { analyzeLines } from '../../../test/support/importAnalysis.js';

const REPEATED_LINES = ['Name|Hired|Department', 'Ann|2020-01-01|Site', 'Ann|2020-01-01|Office'];

const analyzeEmployees = (lines, options) => analyzeLines('employees', lines, options);

test('stores a manager from a later row first', () => {
    const [manager, employee] = analyzeEmployees(['Name|Manager', 'Ben|Ann', 'Ann|']).employees;

    expect(employee).toMatchObject({ name: 'Ben', managerId: manager.id });
});

test('finds a manager by ID when two people share a name', () => {
    const { employees } = analyzeEmployees(['ID|Name|Reports to', '1|Ann|', '2|Ann|', '3|Ben|2']);

    expect(employees[2].managerId).toBe(employees[1].id);
});

test('finds a manager among the stored employees', () => {
    const manager = { id: randomUUID(), name: 'Ann' };

    const { employees } = analyzeEmployees(['Name|Manager', 'Ben|ann'], {
        state: { employees: [manager] },
    });

    expect(employees[0].managerId).toBe(manager.id);
});

test.each([
    ['an unknown manager', ['Ben|Zed'], 'isn’t in this file'],
    ['an ambiguous manager', ['Ben|Ann', 'Ann|', 'Ann|'], 'matches several people'],
    ['a manager cycle', ['Ben|Ann', 'Ann|Ben'], 'form a loop'],
])('reports %s', (_, lines, expectedText) => {
    const [error] = analyzeEmployees(['Name|Manager', ...lines]).errors;

    expect(error).toMatchObject({
        row: 2,
        column: 'Manager',
        message: expect.stringContaining(expectedText),
    });
});

test("applies the form's rule that the last day follows the hire date", () => {
    const { errors } = analyzeEmployees(['Name|Hired|End date', 'Ann|2020-01-01|2019-01-01']);

    expect(errors).toMatchObject([
        { column: 'End date', message: 'The last day can’t be before the hire date.' },
    ]);
});

test('returns a repeatedRows question for duplicate rows', () => {
    expect(analyzeEmployees(REPEATED_LINES).questions).toMatchObject([
        { option: 'repeatedRows', answer: null },
    ]);
});

test('keeps the last row of a person when repeatedRows is "merge"', () => {
    expect(analyzeEmployees(REPEATED_LINES, { repeatedRows: 'merge' }).employees).toMatchObject([
        { department: 'Office' },
    ]);
});
