// A manager is named by ID or by name, and is in any row of the file or already an employee.
import { assertValidEmploymentDates, employeeResource } from '../hr/employees.js';
import { groupByKey, pickFields } from '../objects.js';
import { formatCount } from '../text.js';
import { parseInput } from '../validation.js';
import { quoteCell } from './importReport.js';
import {
    buildMatchKey,
    chooseSkippedRows,
    createLookup,
    joinTexts,
    sortParentsFirst,
} from './recordMatching.js';

const STORED_FIELDS = ['id', ...Object.keys(employeeResource.fields)];
const PREVIEW_FIELDS = ['name', 'jobTitle', 'hireDate', 'managerName', 'phone', 'salary'];

/** Beside a last name alone, a "Name" column that lacks it holds the first name. */
const buildFullName = ({ name, firstName, lastName }) => {
    const isFullName = name && (firstName || !lastName || name.includes(lastName));
    return isFullName ? name : joinTexts([firstName ?? name, lastName], ' ');
};

/** A name alone does not identify a person, so such a row gets a key of its own. */
const getPersonKey = ({ rowNumber, name, hireDate, phone, reference }) =>
    hireDate || phone || reference ? buildMatchKey(name, hireDate, phone ?? reference) : rowNumber;

/** Returns the rows of each person. Some systems export a row for every job that a person has held. */
const groupRowsByPerson = (rows, report) => {
    const groups = [...groupByKey(rows, getPersonKey).values()];
    const example = groups.find((group) => group.length > 1);
    if (!example) {
        return groups;
    }
    const answer = report.askQuestion(
        'repeatedRows',
        `${formatCount(rows.length - groups.length, 'row repeats', 'rows repeat')} a person, such as ${quoteCell(example[0].name)} in rows ${example[0].rowNumber} and ${example[1].rowNumber}.`,
        { merge: 'Keep each person’s last row', add: 'They are different people' },
    );
    return answer === 'add' ? rows.map((row) => [row]) : groups;
};

/** Returns `(text) => employees`, from the first of these that matches: ID, name, stored name. */
const createManagerLookup = (people, findStoredEmployees) => {
    const references = people.flatMap(({ id, name, rows }) =>
        [...new Set(rows.map((row) => row.reference))].map((reference) => ({
            id,
            name,
            reference,
        })),
    );
    const lookups = [
        createLookup(references, 'reference'),
        createLookup(people, 'name'),
        findStoredEmployees,
    ];
    return (text) =>
        lookups.map((findMatches) => findMatches(text)).find(({ length }) => length > 0);
};

const findManager = ({ rowNumber, manager, managerReference }, findManagers, report) => {
    const text = manager ?? managerReference;
    const matches = findManagers(managerReference) ?? findManagers(manager) ?? [];
    if (text && matches.length !== 1) {
        const cause =
            matches.length === 0
                ? 'isn’t in this file or among your employees. Add that person, or empty this cell.'
                : 'matches several people. Use Employee ID and Manager ID columns to say which.';
        report.addError(
            rowNumber,
            manager ? 'manager' : 'managerReference',
            `${quoteCell(text)} ${cause}`,
        );
    }
    return matches.length === 1 ? matches[0] : undefined;
};

const reportManagerCycles = (employees, sortedEmployees, report) => {
    const acyclicEmployees = new Set(sortedEmployees);
    for (const { rowNumber, manager } of employees.filter((item) => !acyclicEmployees.has(item))) {
        report.addError(
            rowNumber,
            manager ? 'manager' : 'managerReference',
            'The managers above this person form a loop. Leave the most senior one’s manager empty.',
        );
    }
};

export const planEmployees = ({ rows, state, report, createId }) => {
    const findStoredEmployees = createLookup(state.employees, 'name');
    const findStoredMatch = ({ name, hireDate }) =>
        findStoredEmployees(name).find((employee) => !hireDate || employee.hireDate === hireDate);

    const rowGroups = groupRowsByPerson(
        rows.map((row) => ({ ...row, name: buildFullName(row) })),
        report,
    );
    const skippedRows = chooseSkippedRows(
        rowGroups.map((group) => group.at(-1)).filter(findStoredMatch),
        report,
    );
    const people = rowGroups.map((group) => {
        const row = group.at(-1);
        const isSkipped = skippedRows.has(row);
        return {
            ...row,
            rows: group,
            isSkipped,
            id: isSkipped ? findStoredMatch(row).id : createId(),
        };
    });

    const findManagers = createManagerLookup(people, findStoredEmployees);
    const buildEmployee = (person) => {
        const manager = findManager(person, findManagers, report);
        const employee = {
            ...person,
            hireDate: person.hireDate ?? state.today,
            managerId: manager?.id,
            managerName: manager?.name,
        };
        report.checkRule(person.rowNumber, () =>
            assertValidEmploymentDates(
                parseInput(employeeResource.createSchema, pickFields(employee, STORED_FIELDS)),
            ),
        );
        return employee;
    };
    const newPeople = people.filter(({ isSkipped }) => !isSkipped);
    const employees = newPeople.map(buildEmployee);
    const sortedEmployees = sortParentsFirst(employees, 'managerId');
    reportManagerCycles(employees, sortedEmployees, report);
    if (newPeople.some(({ hireDate }) => !hireDate)) {
        report.addWarning(
            null,
            'hireDate',
            'People without a hire date are recorded as hired today.',
        );
    }

    return {
        recordCount: employees.length,
        previewRows: employees.map((employee) => pickFields(employee, PREVIEW_FIELDS)),
        changes: {
            employees: sortedEmployees.map((employee) => pickFields(employee, STORED_FIELDS)),
        },
    };
};
