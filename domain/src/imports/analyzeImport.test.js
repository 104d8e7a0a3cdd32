import { analyzeLines } from '../../../test/support/importAnalysis.js';
import { IMPORT_DEFINITIONS } from './importDefinitions.js';

const analyzeEmployees = (lines, options) => analyzeLines('employees', lines, options);

const listField = (records, fieldName) => records.map((record) => record[fieldName]);

test.each(Object.entries(IMPORT_DEFINITIONS))(
    'imports the %s template',
    (name, { templateRows }) => {
        const analysis = analyzeLines(
            name,
            templateRows.map((cells) => cells.join('|')),
        );

        expect(analysis).toMatchObject({ errors: [], questions: [] });
        expect(Object.keys(analysis.mapping)).toHaveLength(templateRows[0].length);
    },
);

describe('table layout', () => {
    test('matches headings in any case and spelling', () => {
        const { mapping } = analyzeEmployees(['EMPLOYEE NO.|full_name|Salary (BDT)', '1|Ann|5']);

        expect(mapping).toEqual({ reference: 0, name: 1, salary: 2 });
    });

    describe('with title, total and footnote rows', () => {
        const LINES = [
            'Staff list',
            '',
            'Name|Salary',
            'Ann|5',
            '',
            'Ben|6',
            'Total|11',
            '',
            'Printed 8 Jan 2027',
        ];

        test('imports only the data rows', () => {
            expect(listField(analyzeEmployees(LINES).employees, 'name')).toEqual(['Ann', 'Ben']);
        });

        test('returns a warning for each omitted row', () => {
            const { warnings } = analyzeEmployees(LINES);

            expect(listField(warnings, 'row')).toEqual(expect.arrayContaining([1, 7, 9]));
        });
    });

    test('imports a customer whose name starts with "Total"', () => {
        const { customers } = analyzeLines('customers', ['Name', 'Total Fitness']);

        expect(listField(customers, 'name')).toEqual(['Total Fitness']);
    });

    test('imports a last row that has only a name and follows an empty row', () => {
        const { employees } = analyzeEmployees(['Name|Salary', 'Ann|5', '', 'Ben|']);

        expect(listField(employees, 'name')).toEqual(['Ann', 'Ben']);
    });

    test('reads a file without a header through column indexes', () => {
        const mapping = { firstName: 1, lastName: 2 };

        const { employees } = analyzeEmployees(['1|Ann|Lee', '2|Ben|Roy'], { mapping });

        expect(listField(employees, 'name')).toEqual(['Ann Lee', 'Ben Roy']);
    });

    test('keeps a first record whose job title is also a heading', () => {
        const { employees } = analyzeEmployees(['1|Ann|Manager', '2|Ben|Clerk'], {
            mapping: { name: 1 },
        });

        expect(listField(employees, 'name')).toEqual(['Ann', 'Ben']);
    });

    test('returns a firstRow question for unrecognized headings', () => {
        const { questions } = analyzeEmployees(['Mitarbeiter|Abteilung', 'Ann|Büro']);

        expect(questions).toMatchObject([{ option: 'firstRow', answer: null }]);
    });

    test('accepts a heading as a mapping value', () => {
        const { employees } = analyzeEmployees(['Mitarbeiter', 'Ann'], {
            mapping: { name: 'Mitarbeiter' },
        });

        expect(listField(employees, 'name')).toEqual(['Ann']);
    });

    test('throws when mapping names a column that the file lacks', () => {
        expect(() => analyzeEmployees(['Name', 'Ann'], { mapping: { salary: 7 } })).toThrow(
            'matches no field or no column',
        );
    });

    test('reports a row with more cells than the header', () => {
        const { errors } = analyzeEmployees(['Name|Salary', 'Ann|1|200']);

        expect(errors).toMatchObject([{ row: 2, message: expect.stringContaining('more cells') }]);
    });
});

describe('amounts', () => {
    test.each([
        ['1.234,56', 123456],
        ['1,23,456.00', 12345600],
        ['৳ 500', 50000],
    ])('reads "%s" as %i', (text, expectedSalary) => {
        expect(analyzeEmployees(['Name|Salary', `Ann|${text}`]).employees[0].salary).toBe(
            expectedSalary,
        );
    });

    test('returns a decimalSeparator question when "1.234" is the only amount', () => {
        const { questions, employees } = analyzeEmployees(['Name|Salary', 'Ann|1.234']);

        expect(questions).toMatchObject([{ option: 'decimalSeparator', answer: null }]);
        expect(employees).toBeUndefined();
    });

    test('reads "1.234" with the separator that another cell shows', () => {
        const { employees } = analyzeEmployees(['Name|Salary', 'Ann|1.234', 'Ben|7,50']);

        expect(listField(employees, 'salary')).toEqual([123400, 750]);
    });

    test('names the row, column and cause of a third decimal', () => {
        const { errors } = analyzeEmployees(['Name|Pay', 'Ann|1.50', 'Ben|1.005']);

        expect(errors).toEqual([
            { row: 3, column: 'Pay', field: 'salary', message: '“1.005”: Use at most 2 decimals.' },
        ]);
    });
});

describe('dates', () => {
    test.each([
        '2026-04-13',
        '2026-04-13 00:00:00.000',
        '13.04.2026',
        '4/13/2026',
        '13-Apr-26',
        'April 13th, 2026',
        '20260413',
    ])('reads "%s" as 2026-04-13', (text) => {
        expect(analyzeEmployees(['Name|Hired', `Ann|${text}`]).employees[0].hireDate).toBe(
            '2026-04-13',
        );
    });

    test('returns a dateOrder question for "03/04/2026"', () => {
        const { questions } = analyzeEmployees(['Name|Hired', 'Ann|03/04/2026']);

        expect(listField(questions[0].choices, 'label')).toEqual(['3 April 2026', '4 March 2026']);
    });

    test('applies the dateOrder answer', () => {
        const { employees } = analyzeEmployees(['Name|Hired', 'Ann|03/04/2026'], {
            dateOrder: 'mdy',
        });

        expect(employees[0].hireDate).toBe('2026-03-04');
    });

    test('infers dateOrder from an unambiguous row', () => {
        const { employees } = analyzeEmployees(['Name|Hired', 'Ann|03/04/2026', 'Ben|25/04/2026']);

        expect(employees[0].hireDate).toBe('2026-04-03');
    });

    test('reports a date that does not exist', () => {
        expect(analyzeEmployees(['Name|Hired', 'Ann|2026-02-30']).errors).toMatchObject([
            { row: 2, column: 'Hired' },
        ]);
    });
});

describe('phone numbers', () => {
    test("uses the row's country, and otherwise the organization's", () => {
        const { employees } = analyzeEmployees([
            'Name|Phone|Country',
            'Ann|020 7946 0000|UK',
            'Ben|01711-000000|',
        ]);

        expect(listField(employees, 'phone')).toEqual(['+442079460000', '+8801711000000']);
    });

    test('reports an invalid number as an error', () => {
        expect(analyzeEmployees(['Name|Phone', 'Ann|12']).errors).toMatchObject([
            { row: 2, column: 'Phone' },
        ]);
    });

    describe('an invalid number with invalidPhones "omit"', () => {
        const analyzeInvalidPhone = () =>
            analyzeEmployees(['Name|Phone', 'Ann|12'], { invalidPhones: 'omit' });

        test('is omitted from the record', () => {
            expect(analyzeInvalidPhone().employees[0].phone).toBeUndefined();
        });

        test('is reported as a warning', () => {
            expect(analyzeInvalidPhone().warnings).toContainEqual(
                expect.objectContaining({ row: 2, column: 'Phone' }),
            );
        });
    });
});
