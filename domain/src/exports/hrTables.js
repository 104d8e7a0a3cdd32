import {
    buildAmountColumn,
    buildColumn,
    buildEnumColumn,
    buildIdColumns,
    buildListColumn,
    buildTimeColumn,
    defineColumnType,
    EMPLOYEE_COLUMN,
    STATUS_COLUMN,
} from './exportColumns.js';

const buildScoresColumn = defineColumnType((scores) =>
    Object.entries(scores)
        .map(([criterion, score]) => `${criterion}: ${score}`)
        .join('; '),
);

export const HR_TABLES = [
    {
        name: 'employees',
        title: 'Employees',
        columns: [
            buildColumn('Name', 'name'),
            buildColumn('Job title', 'jobTitle'),
            buildColumn('Department', 'department'),
            buildColumn('Hire date', 'hireDate', 'employees.readProfile'),
            buildColumn('Last day', 'endDate', 'employees.readProfile'),
            buildAmountColumn('Salary', 'salary', 'employees.readSalary'),
            buildColumn('Phone', 'phone', 'employees.readProfile'),
            buildColumn('Manager', 'managerName', 'employees.readProfile'),
            STATUS_COLUMN,
            buildColumn('ID', 'id'),
            buildColumn('Manager ID', 'managerId', 'employees.readProfile'),
        ],
    },
    {
        name: 'attendance',
        title: 'Attendance',
        columns: [
            EMPLOYEE_COLUMN,
            buildColumn('Date', 'date'),
            buildTimeColumn('Clock in', 'clockIn'),
            buildTimeColumn('Clock out', 'clockOut'),
            buildEnumColumn('On site', 'onSite'),
            buildTimeColumn('Received late', 'receivedLateAt'),
            buildColumn('Correction reason', 'correctionReason'),
            ...buildIdColumns('employeeId'),
        ],
    },
    {
        name: 'holidays',
        title: 'Holidays',
        columns: [buildColumn('Name', 'name'), buildColumn('Date', 'date'), ...buildIdColumns()],
    },
    {
        name: 'leave-types',
        title: 'Leave types',
        columns: [
            buildColumn('Name', 'name'),
            buildColumn('Days a year', 'annualDays'),
            ...buildIdColumns(),
        ],
    },
    {
        name: 'leave-requests',
        title: 'Leave requests',
        columns: [
            EMPLOYEE_COLUMN,
            buildColumn('Type', 'typeName'),
            buildColumn('First day', 'start'),
            buildColumn('Last day', 'end'),
            buildColumn('Days', 'days'),
            STATUS_COLUMN,
            buildColumn('Note', 'note'),
            buildColumn('Rejection reason', 'rejectionReason'),
            ...buildIdColumns('employeeId', 'typeId'),
        ],
    },
    {
        name: 'leave-adjustments',
        title: 'Leave adjustments',
        columns: [
            EMPLOYEE_COLUMN,
            buildColumn('Type', 'typeName'),
            buildColumn('Year', 'year'),
            buildColumn('Days', 'days'),
            buildColumn('Reason', 'reason'),
            ...buildIdColumns('employeeId', 'typeId'),
        ],
    },
    {
        name: 'review-cycles',
        title: 'Review cycles',
        columns: [
            buildColumn('Name', 'name'),
            buildListColumn('Criteria', 'criteria'),
            buildColumn('Due date', 'dueDate'),
            ...buildIdColumns(),
        ],
    },
    {
        name: 'reviews',
        title: 'Reviews',
        columns: [
            buildColumn('Cycle', 'cycleName'),
            EMPLOYEE_COLUMN,
            STATUS_COLUMN,
            buildScoresColumn('Scores', 'scores'),
            buildColumn('Comment', 'comment'),
            ...buildIdColumns('cycleId', 'employeeId'),
        ],
    },
];
