import { v7 as createId } from 'uuid';

import { getChangedFields } from '@firmstead/domain/changes';
import { RuleViolationError } from '@firmstead/domain/errors';
import { getStarterLeaveTypes } from '@firmstead/domain/organization/industries';
import {
    getOrganizationFieldPermission,
    organizationResource,
} from '@firmstead/domain/organization/organizations';
import { NotFoundError } from '../../errors.js';
import { createStarterAccounts } from '../accounting/accounts.service.js';
import { addCreateEvent, addUpdateEvent } from '../audit/auditEvents.js';
import { runAudited } from '../audit/runAudited.js';
import { leaveTypeRepository } from '../hr/leaveTypes.repository.js';
import { addOrganizationToContext, assertPermission } from './access.service.js';
import { membershipRepository } from './memberships.repository.js';
import {
    hasPostingsOrBudgets,
    insertOrganization,
    updateOrganizationRow,
} from './organizations.repository.js';

const FIELDS_FIXED_ONCE_USED = ['currency', 'fiscalStartMonth'];

const assertCompleteSite = ({ siteLat, siteLng }) => {
    if (Number.isFinite(siteLat) !== Number.isFinite(siteLng)) {
        throw new RuleViolationError(
            'incomplete_site',
            'siteLat and siteLng must be set together',
            {
                siteLat: 'Enter both the latitude and the longitude.',
            },
        );
    }
};

const assertFixedFieldsUnchanged = async (context, changes) => {
    const fieldName = FIELDS_FIXED_ONCE_USED.find((name) => name in changes);
    if (fieldName && (await hasPostingsOrBudgets(context))) {
        throw new RuleViolationError(
            'field_fixed',
            `${fieldName} is fixed after the first posting or budget`,
            {
                [fieldName]: 'This can’t change once the books have entries or a budget.',
            },
        );
    }
};

export const createOrganization = async (userContext, input) => {
    assertCompleteSite(input);
    const { user, now } = userContext;
    const organization = await insertOrganization(userContext, {
        id: createId(),
        ...input,
        createdAt: now,
    });

    await runAudited(addOrganizationToContext(userContext, organization), async (context) => {
        addCreateEvent(context, organizationResource, organization, input);
        await membershipRepository.insertRecord(context, {
            userId: user.id,
            email: user.email,
            role: 'admin',
            status: 'active',
        });
        await createStarterAccounts(context);
        await leaveTypeRepository.insertRecords(context, getStarterLeaveTypes(input.industry));
    });
    return organization;
};

export const getOrganization = (context, id) => {
    if (id !== context.organization.id) {
        throw new NotFoundError(organizationResource.name, id);
    }
    return context.organization;
};

export const updateOrganization = async (context, organization, input) => {
    for (const fieldName of Object.keys(input)) {
        assertPermission(context, getOrganizationFieldPermission(fieldName));
    }
    const changes = getChangedFields(organization, input);
    if (Object.keys(changes).length === 0) {
        return organization;
    }
    assertCompleteSite({ ...organization, ...changes });
    await assertFixedFieldsUnchanged(context, changes);

    addUpdateEvent(context, organizationResource, organization, changes);
    return updateOrganizationRow(context, changes);
};
