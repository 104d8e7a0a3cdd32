// What can be imported, by resource name. A definition has:
//
//   nouns            What the user calls one imported record, and several.
//   requiredFields   Groups of field names. The file needs a column for one field of each group,
//                    and every row a value, unless the field has `isBlankAllowed`.
//   templateRows     The template file: its header, then examples.
import { hasRolePermission } from '../permissions.js';
import {
    ACCOUNT_FIELDS,
    CUSTOMER_FIELDS,
    EMPLOYEE_FIELDS,
    INVOICE_FIELDS,
    JOURNAL_FIELDS,
} from './importFields.js';

export const IMPORT_DEFINITIONS = {
    customers: {
        nouns: ['customer', 'customers'],
        permission: 'customers.create',
        fields: CUSTOMER_FIELDS,
        requiredFields: [['name']],
        templateRows: [
            [
                'Customer',
                'Industry',
                'Address',
                'Country',
                'Tax number',
                'Contact',
                'E-mail',
                'Phone',
            ],
            [
                'Example Clinic',
                'Healthcare',
                '1 High Street',
                'United Kingdom',
                '',
                'Ann Lee',
                'ann@example.com',
                '020 7946 0000',
            ],
        ],
    },
    employees: {
        nouns: ['employee', 'employees'],
        permission: 'employees.create',
        fields: EMPLOYEE_FIELDS,
        requiredFields: [['name', 'firstName', 'lastName']],
        templateRows: [
            ['Name', 'Job title', 'Department', 'Hire date', 'Salary', 'Phone', 'Manager'],
            ['Ann Example', 'Director', 'Office', '2020-01-31', '60000.00', '', ''],
            ['Ben Example', 'Engineer', 'Site', '2024-06-17', '42000.00', '', 'Ann Example'],
        ],
    },
    accounts: {
        nouns: ['account', 'accounts'],
        permission: 'accounts.create',
        fields: ACCOUNT_FIELDS,
        requiredFields: [['name']],
        templateRows: [
            ['Code', 'Name', 'Type', 'Parent', 'Opening balance', 'Cash or bank'],
            ['1030', 'Example bank account', 'Asset', '', '2500.00', 'Yes'],
            ['2510', 'Example loan', 'Liability', 'Loans', '1000.00', 'No'],
        ],
    },
    journal: {
        nouns: ['journal entry', 'journal entries'],
        permission: 'journal.post',
        fields: JOURNAL_FIELDS,
        requiredFields: [
            ['date'],
            ['account', 'accountCode'],
            ['debit', 'amount'],
            ['credit', 'amount'],
        ],
        templateRows: [
            ['Entry', 'Date', 'Memo', 'Account', 'Debit', 'Credit'],
            ['1', '2026-01-31', 'Example rent', 'Rent', '800.00', ''],
            ['1', '2026-01-31', 'Example rent', 'Cash', '', '800.00'],
        ],
    },
    invoices: {
        nouns: ['unpaid invoice', 'unpaid invoices'],
        permission: 'invoices.post',
        fields: INVOICE_FIELDS,
        requiredFields: [['number'], ['customer'], ['issueDate', 'dueDate'], ['balance', 'total']],
        templateRows: [
            ['Number', 'Customer', 'Issue date', 'Due date', 'Amount owed', 'Description'],
            ['A-1042', 'Example Clinic', '2026-01-15', '2026-02-14', '1250.00', 'Roof repair'],
        ],
    },
};

export const canImportResource = (membership, resourceName) =>
    resourceName in IMPORT_DEFINITIONS &&
    hasRolePermission(membership, IMPORT_DEFINITIONS[resourceName].permission);

/** Returns the definition with only the fields that the member may write. */
export const getImportDefinition = (resourceName, membership) => {
    const definition = IMPORT_DEFINITIONS[resourceName];
    const fields = definition.fields.filter(
        ({ permission }) => !permission || hasRolePermission(membership, permission),
    );
    return { ...definition, fields };
};

/** Returns the first field of each required group that has no column in `mapping`. */
export const findUnmappedFields = ({ fields, requiredFields }, mapping) =>
    requiredFields
        .filter((names) => !names.some((name) => Number.isInteger(mapping[name])))
        .map(([firstName]) => fields.find(({ name }) => name === firstName));
