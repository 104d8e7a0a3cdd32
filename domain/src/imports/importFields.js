// The columns that each import understands.
import { accountResource } from '../accounting/accounts.js';
import { customerResource } from '../crm/customers.js';
import { textSchema } from '../fields.js';
import { employeeResource } from '../hr/employees.js';

/**
 * `aliases` lists further headings, best first. `type` selects a parser in cellParsing.js, `schema`
 * replaces that type's validation, and `permission` hides the field from a role that lacks it.
 */
const defineField = (name, label, aliases, details) => ({
    name,
    label,
    headings: [label, ...aliases.split(', ')],
    type: 'text',
    ...details,
});

const AMOUNT = { type: 'amount' };
const LINE_AMOUNT = { ...AMOUNT, isBlankAllowed: true };
const BOOLEAN = { type: 'boolean' };
const DATE = { type: 'date' };
const NAME = { type: 'name' };
const REFERENCE = { type: 'reference' };
const LONG_TEXT = { schema: textSchema };
const CONTACT = { permission: 'contacts.create' };

const FIRST_NAME_ALIASES = 'first name, given name, forename, first';
const LAST_NAME_ALIASES = 'last name, surname, family name, last';
const PHONE_ALIASES =
    'phone number, contact phone, telephone, tel, mobile, mobile number, mobile phone, work phone, main phone, cell, cell phone, home phone, contact number';

const COUNTRY_FIELD = defineField('country', 'Country', 'country code, billing country');
const ARCHIVED_FIELD = defineField('archived', 'Archived', 'inactive', BOOLEAN);

export const CUSTOMER_FIELDS = [
    defineField(
        'name',
        'Customer',
        'customer name, company name, company, client, client name, business name, organization, organisation, account name, name',
        NAME,
    ),
    defineField('industry', 'Industry', 'sector', { schema: customerResource.fields.industry }),
    defineField('taxNumber', 'Tax number', 'tax id, vat number, vat id, vat, tin, gstin', {
        schema: customerResource.fields.taxNumber,
    }),
    defineField(
        'contactName',
        'Contact',
        'contact name, contact person, primary contact, full name, name',
        CONTACT,
    ),
    defineField('firstName', 'Contact first name', FIRST_NAME_ALIASES, CONTACT),
    defineField('lastName', 'Contact last name', LAST_NAME_ALIASES, CONTACT),
    defineField('email', 'E-mail', 'contact email, email address', { ...CONTACT, type: 'email' }),
    defineField('phone', 'Phone', PHONE_ALIASES, { ...CONTACT, type: 'phone' }),
    defineField(
        'address',
        'Address',
        'billing address, street address, street, address line 1, address 1',
        LONG_TEXT,
    ),
    defineField('addressLine2', 'Address line 2', 'address 2'),
    defineField('city', 'City', 'town, billing city'),
    defineField('region', 'Region', 'state, province, county'),
    defineField('postalCode', 'Postal code', 'postcode, zip, zip code'),
    COUNTRY_FIELD,
    ARCHIVED_FIELD,
    defineField('reference', 'Customer ID', 'customer number, customer code, id', REFERENCE),
];

export const EMPLOYEE_FIELDS = [
    defineField('name', 'Name', 'full name, employee name, employee, staff name', NAME),
    defineField('firstName', 'First name', FIRST_NAME_ALIASES),
    defineField('lastName', 'Last name', LAST_NAME_ALIASES),
    defineField('jobTitle', 'Job title', 'position, designation, title, role, job'),
    defineField('department', 'Department', 'department name, dept, team, division'),
    defineField(
        'hireDate',
        'Hire date',
        'hired, date hired, date of hire, start date, joining date, date of joining, join date, joined',
        DATE,
    ),
    defineField('endDate', 'Last day', 'end date, termination date, leaving date', DATE),
    defineField(
        'salary',
        'Salary',
        'annual salary, monthly salary, base salary, gross salary, pay',
        { ...AMOUNT, schema: employeeResource.fields.salary },
    ),
    defineField('phone', 'Phone', PHONE_ALIASES, { type: 'phone' }),
    COUNTRY_FIELD,
    defineField(
        'manager',
        'Manager',
        'manager name, reports to, supervisor, line manager',
        REFERENCE,
    ),
    defineField(
        'reference',
        'Employee ID',
        'employee number, employee code, staff id, emp id, id',
        REFERENCE,
    ),
    defineField('managerReference', 'Manager ID', 'manager number, supervisor id', REFERENCE),
];

export const ACCOUNT_FIELDS = [
    defineField('code', 'Code', 'account code, account number, number, gl code, nominal code', {
        ...REFERENCE,
        schema: accountResource.fields.code,
    }),
    defineField('name', 'Name', 'account name, account, full name, account title, ledger', NAME),
    defineField('type', 'Type', 'account type, class, category'),
    defineField(
        'parent',
        'Parent',
        'parent code, parent account, parent name, subaccount of',
        REFERENCE,
    ),
    defineField('openingBalance', 'Opening balance', 'balance, opening, amount', AMOUNT),
    defineField('debit', 'Debit balance', 'opening debit, debit, dr', AMOUNT),
    defineField('credit', 'Credit balance', 'opening credit, credit, cr', AMOUNT),
    defineField('isCash', 'Cash or bank', 'is cash', BOOLEAN),
    defineField('cashFlowCategory', 'Cash flow category', 'cash flow'),
    defineField('systemRole', 'Used for', 'system role'),
    ARCHIVED_FIELD,
];

export const JOURNAL_FIELDS = [
    defineField(
        'reference',
        'Entry',
        'entry id, entry number, journal number, journal id, transaction id, transaction number, txn id, voucher number, voucher, number, reference, ref',
        REFERENCE,
    ),
    defineField('date', 'Date', 'entry date, posting date, transaction date, journal date', {
        ...DATE,
        isBlankAllowed: true,
    }),
    defineField('memo', 'Memo', 'description, narration, details, payee, note, notes', LONG_TEXT),
    defineField('account', 'Account', 'account name, ledger', LONG_TEXT),
    defineField('accountCode', 'Account code', 'account number, code, gl code', REFERENCE),
    defineField('debit', 'Debit', 'debit amount, debits, dr', LINE_AMOUNT),
    defineField('credit', 'Credit', 'credit amount, credits, cr', LINE_AMOUNT),
    defineField('amount', 'Amount, credits negative', 'amount, net amount', LINE_AMOUNT),
    defineField('status', 'Status', 'entry status'),
];

export const INVOICE_FIELDS = [
    defineField(
        'number',
        'Number',
        'invoice number, invoice, invoice id, document number, reference, ref',
        REFERENCE,
    ),
    defineField(
        'customer',
        'Customer',
        'customer name, client, client name, company, company name, contact name, name',
        NAME,
    ),
    defineField('issueDate', 'Issue date', 'invoice date, issued, date', DATE),
    defineField('dueDate', 'Due date', 'due, due on, payment due', DATE),
    defineField(
        'balance',
        'Amount owed',
        'balance, open balance, balance due, amount due, outstanding, unpaid, owed',
        AMOUNT,
    ),
    defineField('total', 'Total', 'invoice total, invoice amount, total amount, amount', AMOUNT),
    defineField('paidAmount', 'Paid', 'amount paid, paid amount', AMOUNT),
    defineField('description', 'Description', 'memo, details, note', LONG_TEXT),
    defineField('status', 'Status', 'invoice status'),
];
