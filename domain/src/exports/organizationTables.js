import {
    buildColumn,
    buildEnumColumn,
    buildIdColumns,
    buildListColumn,
    buildTimeColumn,
    defineColumnType,
    EMPLOYEE_COLUMN,
    STATUS_COLUMN,
} from './exportColumns.js';

const buildJsonColumn = defineColumnType((values) => JSON.stringify(values));

export const ORGANIZATION_TABLES = [
    {
        name: 'organization',
        resourceName: 'organizations',
        title: 'Firm',
        columns: [
            buildColumn('Name', 'name'),
            buildEnumColumn('Industry', 'industry'),
            buildColumn('Currency', 'currency'),
            buildColumn('Fiscal year start month', 'fiscalStartMonth'),
            buildColumn('Time zone', 'timeZone'),
            buildColumn('Country', 'country'),
            buildColumn('Address', 'address'),
            buildColumn('Tax number', 'taxNumber'),
            buildColumn('Site latitude', 'siteLat'),
            buildColumn('Site longitude', 'siteLng'),
            buildColumn('Site radius in metres', 'siteRadiusM'),
            buildColumn('Lock date', 'lockDate'),
            buildListColumn('Work week (Monday is 1)', 'workWeek'),
            ...buildIdColumns(),
        ],
    },
    {
        name: 'memberships',
        title: 'Members',
        columns: [
            buildColumn('Name', 'userName'),
            buildColumn('E-mail', 'email'),
            buildEnumColumn('Role', 'role'),
            STATUS_COLUMN,
            EMPLOYEE_COLUMN,
            ...buildIdColumns('employeeId'),
        ],
    },
    {
        name: 'attachments',
        title: 'Files',
        columns: [
            buildColumn('Name', 'name'),
            buildEnumColumn('Attached to', 'ownerResource'),
            buildColumn('Bytes', 'size'),
            buildTimeColumn('Added', 'createdAt'),
            ...buildIdColumns('ownerId'),
        ],
    },
    {
        name: 'audit-events',
        title: 'Audit log',
        columns: [
            buildTimeColumn('When', 'createdAt'),
            buildColumn('Who', 'userName'),
            buildEnumColumn('Action', 'action'),
            buildColumn('Table', 'resource'),
            buildColumn('Record', 'recordTitle'),
            buildJsonColumn('Before', 'oldValues'),
            buildJsonColumn('After', 'newValues'),
            ...buildIdColumns('recordId'),
        ],
    },
];
