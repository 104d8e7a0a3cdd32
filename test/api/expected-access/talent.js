const WRITERS = ['admin', 'talent'];
const READERS = [...WRITERS, 'executive'];
const ASSIGNMENT_READERS = [...READERS, 'employee'];

export const talentAccess = {
    'GET /openings': READERS,
    'GET /openings/:id': READERS,
    'POST /openings': WRITERS,
    'PATCH /openings/:id': WRITERS,
    'DELETE /openings/:id': WRITERS,
    'GET /candidates': READERS,
    'GET /candidates/stage-totals': READERS,
    'GET /candidates/:id': READERS,
    'POST /candidates': WRITERS,
    'PATCH /candidates/:id': WRITERS,
    'DELETE /candidates/:id': WRITERS,
    'GET /courses': READERS,
    'GET /courses/:id': READERS,
    'POST /courses': WRITERS,
    'PATCH /courses/:id': WRITERS,
    'DELETE /courses/:id': WRITERS,
    'GET /assignments': ASSIGNMENT_READERS,
    'GET /assignments/:id': ASSIGNMENT_READERS,
    'POST /assignments': WRITERS,
    'PATCH /assignments/:id': WRITERS,
    'DELETE /assignments/:id': WRITERS,
};
