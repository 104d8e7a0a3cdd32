const WRITERS = ['admin', 'accountant'];
const READERS = ['admin', 'accountant', 'executive'];
const INVOICE_DRAFTERS = ['admin', 'accountant', 'sales'];
const INVOICE_READERS = ['admin', 'accountant', 'sales', 'executive'];

export const accountingAccess = {
    'GET /accounts': READERS,
    'GET /accounts/:id': READERS,
    'POST /accounts': WRITERS,
    'PATCH /accounts/:id': WRITERS,
    'GET /journal': READERS,
    'GET /journal/:id': READERS,
    'POST /journal': WRITERS,
    'PATCH /journal/:id': WRITERS,
    'DELETE /journal/:id': WRITERS,
    'POST /journal/:id/post': WRITERS,
    'POST /journal/:id/reverse': WRITERS,
    'GET /invoices': INVOICE_READERS,
    'GET /invoices/:id': INVOICE_READERS,
    'POST /invoices': INVOICE_DRAFTERS,
    'PATCH /invoices/:id': INVOICE_DRAFTERS,
    'DELETE /invoices/:id': INVOICE_DRAFTERS,
    'POST /invoices/:id/issue': WRITERS,
    'POST /invoices/:id/void': WRITERS,
    'GET /payments': INVOICE_READERS,
    'GET /payments/:id': INVOICE_READERS,
    'POST /payments': WRITERS,
    'GET /obligations': READERS,
    'GET /obligations/:id': READERS,
    'POST /obligations': WRITERS,
    'PATCH /obligations/:id': WRITERS,
    'DELETE /obligations/:id': WRITERS,
    'GET /reports/trial-balance': READERS,
};
