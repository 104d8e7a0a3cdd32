// The two values of a route's `permission` that are not in the domain's role table.

/** Needs no session. */
export const PUBLIC = 'public';

/** Needs a session, but no organization. */
export const SIGNED_IN = 'signed-in';
