import {
    buildColumn,
    buildEnumColumn,
    buildIdColumns,
    buildTimeColumn,
    EMPLOYEE_COLUMN,
    STATUS_COLUMN,
} from './exportColumns.js';

export const TALENT_TABLES = [
    {
        name: 'openings',
        title: 'Openings',
        columns: [
            buildColumn('Title', 'title'),
            buildColumn('Department', 'department'),
            STATUS_COLUMN,
            ...buildIdColumns(),
        ],
    },
    {
        name: 'candidates',
        title: 'Candidates',
        columns: [
            buildColumn('Name', 'name'),
            buildColumn('Opening', 'openingTitle'),
            buildEnumColumn('Stage', 'stage'),
            buildTimeColumn('In stage since', 'stageChangedAt'),
            buildColumn('E-mail', 'email'),
            buildColumn('Phone', 'phone'),
            buildColumn('Rating', 'rating'),
            ...buildIdColumns('openingId', 'employeeId', 'attachmentId'),
        ],
    },
    {
        name: 'courses',
        title: 'Courses',
        columns: [
            buildColumn('Title', 'title'),
            buildColumn('Hours', 'hours'),
            ...buildIdColumns(),
        ],
    },
    {
        name: 'assignments',
        title: 'Training assignments',
        columns: [
            buildColumn('Course', 'courseTitle'),
            EMPLOYEE_COLUMN,
            buildColumn('Due date', 'due'),
            buildTimeColumn('Completed', 'completedAt'),
            ...buildIdColumns('courseId', 'employeeId'),
        ],
    },
];
