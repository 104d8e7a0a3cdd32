import { goalResource } from './goals.js';
import { strategyResource } from './strategies.js';

export const epmResources = [goalResource, strategyResource];
