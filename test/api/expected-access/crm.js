const WRITERS = ['admin', 'sales'];
const CUSTOMER_READERS = ['admin', 'accountant', 'sales', 'executive'];
const PIPELINE_READERS = ['admin', 'sales', 'executive'];

export const crmAccess = {
    'GET /customers': CUSTOMER_READERS,
    'GET /customers/:id': CUSTOMER_READERS,
    'POST /customers': ['admin', 'accountant', 'sales'],
    'PATCH /customers/:id': WRITERS,
    'DELETE /customers/:id': WRITERS,
    'GET /contacts': CUSTOMER_READERS,
    'GET /contacts/:id': CUSTOMER_READERS,
    'POST /contacts': WRITERS,
    'PATCH /contacts/:id': WRITERS,
    'DELETE /contacts/:id': WRITERS,
    'GET /interactions': PIPELINE_READERS,
    'GET /interactions/:id': PIPELINE_READERS,
    'POST /interactions': WRITERS,
    'PATCH /interactions/:id': WRITERS,
    'DELETE /interactions/:id': WRITERS,
    'GET /deals': PIPELINE_READERS,
    'GET /deals/stage-totals': PIPELINE_READERS,
    'GET /deals/:id': PIPELINE_READERS,
    'POST /deals': WRITERS,
    'PATCH /deals/:id': WRITERS,
    'DELETE /deals/:id': WRITERS,
};
