import { assignmentRoutes } from './assignments.routes.js';
import { candidateRoutes } from './candidates.routes.js';
import { courseRoutes } from './courses.routes.js';
import { openingRoutes } from './openings.routes.js';

export const talentRoutes = [
    ...openingRoutes,
    ...candidateRoutes,
    ...courseRoutes,
    ...assignmentRoutes,
];
