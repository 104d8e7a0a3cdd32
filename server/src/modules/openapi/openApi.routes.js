import { PUBLIC } from '../../http/access.js';
import { ContentResponse } from '../../http/responses.js';
import { buildOpenApiDescription } from './openApiDescription.js';

/** Returns the route that describes `routes`. It builds the description on its first request. */
export const createOpenApiRoute = (routes) => {
    let content;
    const getDescription = () => {
        content ??= JSON.stringify(buildOpenApiDescription(routes));
        return new ContentResponse({ contentType: 'application/json', content });
    };
    return { method: 'GET', path: '/openapi.json', permission: PUBLIC, handle: getDescription };
};
