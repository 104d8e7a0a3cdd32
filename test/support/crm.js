// Creates CRM records through the API.
import { createCustomer } from './accounting.js';
import { readBody } from './clients.js';

const createCustomerRecord = async (client, path, fields) => {
    const customerId = fields.customerId ?? (await createCustomer(client)).id;
    return readBody(client.post(path, { ...fields, customerId }));
};

export const createContact = (client, fields) =>
    createCustomerRecord(client, '/contacts', { name: 'Salma Khatun', ...fields });

export const createInteraction = (client, fields) =>
    createCustomerRecord(client, '/interactions', { type: 'call', summary: 'Called', ...fields });

export const createDeal = (client, fields) =>
    createCustomerRecord(client, '/deals', { title: 'Science block', value: 375_000, ...fields });
