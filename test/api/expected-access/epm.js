const WRITERS = ['admin', 'executive'];
const GOAL_READERS = ['admin', 'hr', 'executive', 'employee'];

export const epmAccess = {
    'GET /goals': GOAL_READERS,
    'GET /goals/:id': GOAL_READERS,
    'POST /goals': WRITERS,
    'PATCH /goals/:id': WRITERS,
    'DELETE /goals/:id': WRITERS,
    'GET /strategies': WRITERS,
    'GET /strategies/:id': WRITERS,
    'POST /strategies': WRITERS,
    'PATCH /strategies/:id': WRITERS,
    'DELETE /strategies/:id': WRITERS,
    'GET /forecast': WRITERS,
};
