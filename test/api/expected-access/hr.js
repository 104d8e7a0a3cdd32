const MANAGERS = ['admin', 'hr'];
const ORGANIZATION_READERS = [...MANAGERS, 'executive'];
const READERS = [...ORGANIZATION_READERS, 'employee'];
const SELF_SERVICE_WRITERS = [...MANAGERS, 'employee'];

export const hrAccess = {
    'GET /employees': [...READERS, 'talent'],
    'GET /employees/:id': [...READERS, 'talent'],
    'POST /employees': MANAGERS,
    'PATCH /employees/:id': MANAGERS,
    'DELETE /employees/:id': MANAGERS,

    'GET /attendance': READERS,
    'GET /attendance/:id': READERS,
    'POST /attendance': SELF_SERVICE_WRITERS,
    'PATCH /attendance/:id': SELF_SERVICE_WRITERS,
    'DELETE /attendance/:id': MANAGERS,
    'GET /timesheet': ORGANIZATION_READERS,

    'GET /holidays': READERS,
    'GET /holidays/:id': READERS,
    'POST /holidays': MANAGERS,
    'PATCH /holidays/:id': MANAGERS,
    'DELETE /holidays/:id': MANAGERS,

    'GET /leave-types': READERS,
    'GET /leave-types/:id': READERS,
    'POST /leave-types': MANAGERS,
    'PATCH /leave-types/:id': MANAGERS,
    'DELETE /leave-types/:id': MANAGERS,

    'GET /leave-requests': READERS,
    'GET /leave-requests/:id': READERS,
    'POST /leave-requests': SELF_SERVICE_WRITERS,
    'PATCH /leave-requests/:id': SELF_SERVICE_WRITERS,
    'GET /leave-balances': READERS,

    'GET /leave-adjustments': READERS,
    'GET /leave-adjustments/:id': READERS,
    'POST /leave-adjustments': MANAGERS,
    'DELETE /leave-adjustments/:id': MANAGERS,

    'GET /review-cycles': ORGANIZATION_READERS,
    'GET /review-cycles/:id': ORGANIZATION_READERS,
    'POST /review-cycles': MANAGERS,
    'PATCH /review-cycles/:id': MANAGERS,
    'DELETE /review-cycles/:id': MANAGERS,

    'GET /reviews': READERS,
    'GET /reviews/:id': READERS,
    'POST /reviews': MANAGERS,
    'PATCH /reviews/:id': SELF_SERVICE_WRITERS,
    'DELETE /reviews/:id': MANAGERS,
};
