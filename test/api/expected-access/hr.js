const MANAGERS = ['admin', 'hr'];
const READERS = [...MANAGERS, 'executive', 'employee'];

export const hrAccess = {
    'GET /employees': [...READERS, 'talent'],
    'GET /employees/:id': [...READERS, 'talent'],
    'POST /employees': MANAGERS,
    'PATCH /employees/:id': MANAGERS,
    'DELETE /employees/:id': MANAGERS,
};
