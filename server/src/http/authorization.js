// Checks the caller's membership against a route's permission.
import {
    getMembershipVersion,
    MEMBERSHIP_VERSION_HEADER,
} from '@firmstead/domain/organization/memberships';
import { assertPermission, enterOrganization } from '../modules/organization/access.service.js';
import { readOrgId } from './requestInput.js';

export const authorizeMember = (context, { route, response }) => {
    const { membership, organization } = context;
    response.set(MEMBERSHIP_VERSION_HEADER, getMembershipVersion({ ...membership, organization }));
    assertPermission(context, route.permission);
};

export const createMemberContext = async (context, exchange) => {
    const memberContext = await enterOrganization(context, readOrgId(exchange.request));
    authorizeMember(memberContext, exchange);
    return memberContext;
};
