// Every REST resource, by name.
import { accountingResources } from './accounting/resources.js';
import { attachmentResource } from './attachments/attachments.js';
import { crmResources } from './crm/resources.js';
import { epmResources } from './epm/resources.js';
import { hrResources } from './hr/resources.js';
import { indexByField } from './objects.js';
import { membershipResource } from './organization/memberships.js';
import { organizationResource } from './organization/organizations.js';
import { talentResources } from './talent/resources.js';

export const RESOURCES = [
    organizationResource,
    membershipResource,
    attachmentResource,
    ...accountingResources,
    ...hrResources,
    ...crmResources,
    ...talentResources,
    ...epmResources,
];

const resourcesByName = indexByField(RESOURCES, 'name');

export const getResource = (name) => {
    const resource = resourcesByName.get(name);
    if (!resource) {
        throw new Error(`unknown resource name "${name}"`);
    }
    return resource;
};
