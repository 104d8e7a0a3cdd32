import { buildCrudPermissions } from '../roles.js';

const CUSTOMER_ACCESS = { writers: ['sales'], readers: ['accountant', 'executive'] };
const PIPELINE_ACCESS = { writers: ['sales'], readers: ['executive'] };

export const crmPermissions = {
    ...buildCrudPermissions('customers', CUSTOMER_ACCESS),
    'customers.create': ['sales', 'accountant'],
    ...buildCrudPermissions('contacts', CUSTOMER_ACCESS),
    ...buildCrudPermissions('interactions', PIPELINE_ACCESS),
    ...buildCrudPermissions('deals', PIPELINE_ACCESS),
};
