import {
    buildColumn,
    buildEnumColumn,
    buildIdColumns,
    buildRichTextColumn,
    buildTimeColumn,
    STATUS_COLUMN,
} from './exportColumns.js';

export const EPM_TABLES = [
    {
        name: 'goals',
        title: 'Goals',
        columns: [
            buildColumn('Title', 'title'),
            buildColumn('Part of', 'parentTitle', 'goals.read'),
            buildColumn('Owner', 'ownerName'),
            buildEnumColumn('Direction', 'direction'),
            buildColumn('Baseline', 'baseline'),
            buildColumn('Target', 'target'),
            buildColumn('Current', 'current'),
            buildColumn('Unit', 'unit'),
            buildColumn('Start date', 'startDate'),
            buildColumn('Due date', 'due'),
            STATUS_COLUMN,
            ...buildIdColumns('parentId', 'ownerId'),
        ],
    },
    {
        name: 'strategies',
        title: 'Strategies',
        columns: [
            buildRichTextColumn('Strategy', 'text'),
            buildTimeColumn('Added', 'createdAt'),
            ...buildIdColumns('goalId'),
        ],
    },
];
