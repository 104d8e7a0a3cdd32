// The roles, and the building blocks of each module's permission table.

export const ROLES = ['admin', 'hr', 'accountant', 'sales', 'talent', 'executive', 'employee'];

/** A grantee: any member who is linked to an employee, for that employee's records only. */
export const OWN_RECORDS = 'own-records';

export const buildCrudPermissions = (resourceName, { readers, writers }) => ({
    [`${resourceName}.read`]: [...writers, ...readers],
    [`${resourceName}.create`]: writers,
    [`${resourceName}.update`]: writers,
    [`${resourceName}.delete`]: writers,
});
