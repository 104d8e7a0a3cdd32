import { membershipResource } from '@firmstead/domain/organization/memberships';
import { organizationResource } from '@firmstead/domain/organization/organizations';
import { SIGNED_IN } from '../../http/access.js';
import { inviteMember, renewInvitation, sendInvitationMail } from './invitations.service.js';
import { membershipRepository } from './memberships.repository.js';
import { revokeMembership, updateMembership } from './memberships.service.js';
import {
    createOrganization,
    getOrganization,
    updateOrganization,
} from './organizations.service.js';
import {
    acceptInvitation,
    getOwnMembership,
    leaveOrganization,
    listOwnMemberships,
} from './ownMemberships.service.js';

export const organizationRoutes = [
    {
        method: 'POST',
        path: '/organizations',
        permission: SIGNED_IN,
        schema: organizationResource.createSchema,
        handle: createOrganization,
        status: 201,
    },
    {
        method: 'GET',
        path: '/organizations/:id',
        permission: 'organizations.read',
        load: getOrganization,
    },
    {
        method: 'PATCH',
        path: '/organizations/:id',
        permission: 'organizations.update',
        schema: organizationResource.updateSchema,
        load: getOrganization,
        handle: updateOrganization,
    },

    { method: 'GET', path: '/me/memberships', permission: SIGNED_IN, handle: listOwnMemberships },
    {
        method: 'DELETE',
        path: '/me/memberships/:id',
        permission: SIGNED_IN,
        load: getOwnMembership,
        handle: leaveOrganization,
    },
    {
        method: 'POST',
        path: '/memberships/:id/accept',
        permission: SIGNED_IN,
        load: getOwnMembership,
        handle: acceptInvitation,
    },

    {
        method: 'GET',
        path: '/memberships',
        permission: 'memberships.read',
        schema: membershipResource.querySchema,
        handle: membershipRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/memberships/:id',
        permission: 'memberships.read',
        load: membershipRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/memberships',
        permission: 'memberships.create',
        schema: membershipResource.createSchema,
        handle: inviteMember,
        afterCommit: sendInvitationMail,
        status: 201,
    },
    {
        method: 'POST',
        path: '/memberships/:id/resend',
        permission: 'memberships.create',
        load: membershipRepository.getRecord,
        handle: renewInvitation,
        afterCommit: sendInvitationMail,
    },
    {
        method: 'PATCH',
        path: '/memberships/:id',
        permission: 'memberships.update',
        schema: membershipResource.updateSchema,
        load: membershipRepository.getRecord,
        handle: updateMembership,
    },
    {
        method: 'DELETE',
        path: '/memberships/:id',
        permission: 'memberships.delete',
        load: membershipRepository.getRecord,
        handle: revokeMembership,
    },
];
