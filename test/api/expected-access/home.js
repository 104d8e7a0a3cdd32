import { MEMBERS } from './callers.js';

export const homeAccess = { 'GET /dashboard': MEMBERS };
