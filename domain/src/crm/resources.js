import { contactResource } from './contacts.js';
import { customerResource } from './customers.js';
import { dealResource } from './deals.js';
import { interactionResource } from './interactions.js';

export const crmResources = [customerResource, contactResource, interactionResource, dealResource];
