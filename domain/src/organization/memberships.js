import { defineResource } from '../defineResource.js';
import { buildEnumSchema, emailSchema, idSchema } from '../fields.js';
import { filterByEnum, filterById } from '../filters.js';
import { ROLES } from '../roles.js';

/** The response header that carries getMembershipVersion of the caller's membership. */
export const MEMBERSHIP_VERSION_HEADER = 'x-membership-version';

/** Changes whenever the member's access or the organization's settings change. */
export const getMembershipVersion = ({ role, employeeId, organization }) =>
    [role, employeeId, organization.version].join(':');

export const membershipResource = defineResource({
    name: 'memberships',
    label: 'Member',
    fields: {
        email: emailSchema,
        role: buildEnumSchema(ROLES),
        employeeId: idSchema.nullish(),
    },
    immutableFields: ['email'],
    readOnlyFields: ['status', 'userId'],
    filters: {
        status: filterByEnum('status', ['invited', 'active', 'removed']),
        role: filterByEnum('role', ROLES),
        employeeId: filterById('employeeId'),
    },
    searchFields: ['email', 'userName'],
    sortFields: { email: 'text', userName: 'text' },
    defaultSort: 'userName',
    getTitle: (membership) => membership.userName ?? membership.email,
});
