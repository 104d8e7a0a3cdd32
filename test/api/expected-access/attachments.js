const READERS = ['admin', 'accountant', 'talent', 'executive'];

export const attachmentAccess = {
    'GET /attachments': READERS,
    'GET /attachments/:id': READERS,
    'GET /attachments/:id/content': READERS,
    'POST /attachments': ['admin', 'accountant', 'talent'],
};
