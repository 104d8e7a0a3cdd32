// The callers that the route access test uses. Only `employee` is linked to an employee.

export const MEMBERS = ['admin', 'hr', 'accountant', 'sales', 'talent', 'executive', 'employee'];
export const SIGNED_IN_USERS = [...MEMBERS, 'removedMember', 'otherAdmin'];
export const EVERYONE = [...SIGNED_IN_USERS, 'anonymous'];
