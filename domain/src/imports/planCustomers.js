// Rows that repeat a customer's details are one customer, with a contact from each row.
import { contactResource } from '../crm/contacts.js';
import { customerResource } from '../crm/customers.js';
import { groupByKey } from '../objects.js';
import { parseInput } from '../validation.js';
import { buildMatchKey, chooseSkippedRows, createLookup, joinTexts } from './recordMatching.js';

const buildAddress = ({ address, addressLine2, city, region, postalCode, country }) =>
    joinTexts([address, addressLine2, joinTexts([city, region, postalCode], ' '), country], '\n');

const getCustomerKey = (row) =>
    buildMatchKey(row.reference, row.name, row.industry, row.taxNumber, buildAddress(row));

const buildCustomer = (row) => ({
    name: row.name,
    industry: row.industry,
    address: buildAddress(row),
    taxNumber: row.taxNumber,
    archived: row.archived,
});

/** An e-mail address or a phone number without a person's name is filed under the customer's. */
const buildContacts = (rows, customer) => {
    const contacts = rows
        .map(({ contactName, firstName, lastName, email, phone }) => ({
            name: contactName ?? joinTexts([firstName, lastName], ' '),
            email,
            phone,
        }))
        .filter(({ name, email, phone }) => name || email || phone);
    const groups = groupByKey(contacts, ({ name, email, phone }) =>
        buildMatchKey(name, email, phone),
    );
    return [...groups.values()].map(([contact]) => ({
        ...contact,
        name: contact.name ?? customer.name,
        customerId: customer.id,
    }));
};

export const planCustomers = ({ rows, state, report, createId }) => {
    const rowGroups = [...groupByKey(rows, getCustomerKey).values()];
    const findStoredCustomers = createLookup(state.customers, 'name');
    const skippedRows = chooseSkippedRows(
        rowGroups.map(([row]) => row).filter(({ name }) => findStoredCustomers(name).length > 0),
        report,
    );

    const planCustomer = ([row, ...repeatedRows]) => {
        const customer = { id: createId(), ...buildCustomer(row) };
        const contacts = buildContacts([row, ...repeatedRows], customer);
        report.checkRule(row.rowNumber, () => parseInput(customerResource.createSchema, customer));
        for (const contact of contacts) {
            report.checkRule(
                row.rowNumber,
                () => parseInput(contactResource.createSchema, contact),
                'lastName',
            );
        }
        for (const { rowNumber } of repeatedRows) {
            report.addWarning(
                rowNumber,
                'name',
                `Joined with the same customer in row ${row.rowNumber}.`,
            );
        }
        return { customer, contacts };
    };
    const plans = rowGroups.filter(([row]) => !skippedRows.has(row)).map(planCustomer);

    return {
        recordCount: plans.length,
        previewRows: plans.map(({ customer, contacts: [contact] }) => ({
            name: customer.name,
            address: customer.address,
            contactName: contact?.name,
            email: contact?.email,
            phone: contact?.phone,
        })),
        changes: {
            customers: plans.map(({ customer }) => customer),
            contacts: plans.flatMap(({ contacts }) => contacts),
        },
    };
};
