import { candidateResource, openingResource } from './recruiting.js';
import { assignmentResource, courseResource } from './training.js';

export const talentResources = [
    openingResource,
    candidateResource,
    courseResource,
    assignmentResource,
];
