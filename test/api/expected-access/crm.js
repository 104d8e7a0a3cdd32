const WRITERS = ['admin', 'sales'];
const CUSTOMER_READERS = ['admin', 'accountant', 'sales', 'executive'];

export const crmAccess = {
    'GET /customers': CUSTOMER_READERS,
    'GET /customers/:id': CUSTOMER_READERS,
    'POST /customers': ['admin', 'accountant', 'sales'],
    'PATCH /customers/:id': WRITERS,
    'DELETE /customers/:id': WRITERS,
};
