// Builds the OpenAPI 3.1 description from the route declarations and the role table.
import { camelCase } from 'change-case';

import { hasPermission, hasRolePermission } from '@firmstead/domain/permissions';
import { RESOURCES } from '@firmstead/domain/resources';
import { ROLES } from '@firmstead/domain/roles';
import { PUBLIC, SIGNED_IN } from '../../http/access.js';
import { buildInputJsonSchema } from '../../http/inputJsonSchema.js';

const ID_SCHEMA = { type: 'string', format: 'uuid' };

const buildJsonContent = (schema) => ({ 'application/json': { schema } });

const buildReference = (path) => ({ $ref: `#/components/${path}` });

const ERROR_SCHEMA = {
    type: 'object',
    required: ['code', 'message', 'fieldErrors'],
    properties: {
        code: { type: 'string' },
        message: { type: 'string' },
        fieldErrors: { type: 'object', additionalProperties: { type: 'string' } },
    },
};

const SHARED_COMPONENTS = {
    securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
    parameters: {
        id: { name: 'id', in: 'path', required: true, schema: ID_SCHEMA },
        orgId: { name: 'X-Org-Id', in: 'header', required: true, schema: ID_SCHEMA },
        idempotencyKey: { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } },
    },
    responses: {
        error: {
            description: 'The request failed.',
            content: buildJsonContent({ type: 'object', properties: { error: ERROR_SCHEMA } }),
        },
    },
};

// A create schema names the fields that a client sets and, without a type, those that the server owns.
const buildRecordSchema = ({ createSchema }) => ({
    type: 'object',
    required: ['id'],
    properties: buildInputJsonSchema({ schema: createSchema }).properties,
});

const needsOrganization = ({ permission }) => permission !== PUBLIC && permission !== SIGNED_IN;

const describeAccess = (route) => {
    const { permission } = route;
    if (!needsOrganization(route)) {
        return permission === PUBLIC ? 'Needs no session.' : 'Needs a session.';
    }
    const roles = ROLES.filter((role) => hasRolePermission({ role }, permission));
    const allowsOwnRecords = hasPermission({ role: null, employeeId: 'any' }, permission);
    const ownRecordsText = allowsOwnRecords ? ', and a linked employee for their own records' : '';
    return `Allowed for ${roles.join(', ')}${ownRecordsText}.`;
};

const buildQueryParameters = ({ properties, required }) =>
    Object.entries(properties).map(([name, schema]) => ({
        name,
        in: 'query',
        required: required.includes(name),
        schema,
    }));

const buildParameters = (route) => {
    const isRead = route.method === 'GET';
    const sharedNames = [
        route.path.includes(':id') && 'id',
        needsOrganization(route) && 'orgId',
        !isRead && route.permission !== PUBLIC && 'idempotencyKey',
    ].filter(Boolean);
    return [
        ...sharedNames.map((name) => buildReference(`parameters/${name}`)),
        ...(isRead ? buildQueryParameters(buildInputJsonSchema(route)) : []),
    ];
};

const buildRequestBody = (route) => {
    const schema = buildInputJsonSchema(route);
    const required = schema.required.length > 0;
    if (!route.maxFileBytes) {
        return { required, content: buildJsonContent(schema) };
    }
    const file = { type: 'string', format: 'binary', maxLength: route.maxFileBytes };
    const properties = { ...schema.properties, file };
    return { required, content: { 'multipart/form-data': { schema: { ...schema, properties } } } };
};

/** Returns the schema of a resource's record or page. A computed response has none. */
const findResponseSchema = ({ method, path }) => {
    const resource = RESOURCES.find(({ name }) => name === path.split('/')[1]);
    if (!resource) {
        return undefined;
    }
    const recordSchema = buildReference(`schemas/${resource.name}`);
    if (method !== 'GET' || path.endsWith(':id')) {
        return recordSchema;
    }
    const items = { type: 'array', items: recordSchema };
    const pageSchema = {
        type: 'object',
        properties: { items, nextCursor: { type: ['string', 'null'] } },
    };
    return path === `/${resource.name}` ? pageSchema : undefined;
};

const buildSuccessResponses = (route) => {
    if (route.method === 'DELETE') {
        return { 204: { description: 'Deleted.' } };
    }
    const schema = findResponseSchema(route);
    return {
        [route.status ?? 200]: {
            description: 'Success.',
            content: schema && buildJsonContent(schema),
        },
    };
};

const buildOperation = (route) => ({
    operationId: camelCase(`${route.method} ${route.path.replace(':id', 'by-id')}`),
    tags: [route.path.split('/')[1]],
    description: describeAccess(route),
    security: route.permission === PUBLIC ? [] : [{ sessionToken: [] }],
    parameters: buildParameters(route),
    requestBody: route.method !== 'GET' && route.schema ? buildRequestBody(route) : undefined,
    responses: { ...buildSuccessResponses(route), default: buildReference('responses/error') },
});

export const buildOpenApiDescription = (routes) => {
    const paths = {};
    for (const route of routes) {
        const path = route.path.replace(':id', '{id}');
        paths[path] = { ...paths[path], [route.method.toLowerCase()]: buildOperation(route) };
    }
    const schemas = Object.fromEntries(
        RESOURCES.map((resource) => [resource.name, buildRecordSchema(resource)]),
    );
    return {
        openapi: '3.1.0',
        info: {
            title: 'Firmstead API',
            version: '1.0.0',
            description: 'Amounts are integer minor units: 110.00 is 11000.',
        },
        paths,
        components: { ...SHARED_COMPONENTS, schemas },
    };
};
