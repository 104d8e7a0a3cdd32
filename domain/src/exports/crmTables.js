import {
    buildAmountColumn,
    buildBooleanColumn,
    buildColumn,
    buildEnumColumn,
    buildIdColumns,
    buildRichTextColumn,
    buildTimeColumn,
    CUSTOMER_COLUMN,
} from './exportColumns.js';

export const CRM_TABLES = [
    {
        name: 'customers',
        title: 'Customers',
        columns: [
            buildColumn('Customer', 'name'),
            buildColumn('Industry', 'industry'),
            buildColumn('Address', 'address'),
            buildColumn('Tax number', 'taxNumber'),
            buildColumn('Contact', 'contactName'),
            buildColumn('E-mail', 'email'),
            buildColumn('Phone', 'phone'),
            buildAmountColumn('Balance', 'balance'),
            buildBooleanColumn('Archived', 'archived'),
            ...buildIdColumns(),
        ],
    },
    {
        name: 'contacts',
        title: 'Contacts',
        columns: [
            CUSTOMER_COLUMN,
            buildColumn('Contact', 'name'),
            buildColumn('E-mail', 'email'),
            buildColumn('Phone', 'phone'),
            ...buildIdColumns('customerId'),
        ],
    },
    {
        name: 'interactions',
        title: 'Interactions',
        columns: [
            CUSTOMER_COLUMN,
            buildTimeColumn('When', 'at'),
            buildEnumColumn('Type', 'type'),
            buildRichTextColumn('Summary', 'summary'),
            buildColumn('Logged by', 'userName'),
            ...buildIdColumns('customerId'),
        ],
    },
    {
        name: 'deals',
        title: 'Deals',
        columns: [
            buildColumn('Title', 'title'),
            CUSTOMER_COLUMN,
            buildAmountColumn('Value', 'value'),
            buildEnumColumn('Stage', 'stage'),
            buildTimeColumn('In stage since', 'stageChangedAt'),
            buildColumn('Expected close', 'expectedClose'),
            ...buildIdColumns('customerId'),
        ],
    },
];
