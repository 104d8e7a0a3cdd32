import { MEMBERS } from './callers.js';

export const homeAccess = {
    'GET /dashboard': MEMBERS,
    'GET /waiting-items': MEMBERS,
    'GET /first-steps': MEMBERS,
};
