// Reads a route's declaration: its input fields, and the records that its ids can name.
import { buildInputJsonSchema } from '../../server/src/http/inputJsonSchema.js';

// Any other reference field, such as customerId, is named after its resource.
const RESOURCES_BY_REFERENCE_FIELD = {
    cycleId: 'review-cycles',
    depositAccountId: 'accounts',
    incomeAccountId: 'accounts',
    managerId: 'employees',
    orgId: 'organizations',
    ownerId: 'employees',
    recordId: 'employees',
    sourceId: 'invoices',
    typeId: 'leave-types',
};

export const getRouteName = ({ method, path }) => `${method} ${path}`;

export const getRouteRecords = (route, { records }) =>
    records[route.path.split('/').find((segment) => segment in records)] ?? [];

/** Returns the values for `:id`. A route without that parameter gets one unused value. */
export const getPathIds = (route, organization) =>
    route.path.includes(':id') ? getRouteRecords(route, organization).map(({ id }) => id) : [''];

export const getReferenceIds = (route, fieldName, organization) => {
    if (fieldName === 'userId') {
        return [organization.admin.user.id];
    }
    const resourceName = RESOURCES_BY_REFERENCE_FIELD[fieldName] ?? fieldName.replace(/Id$/, 's');
    const records = organization.records[resourceName] ?? getRouteRecords(route, organization);
    if (records.length === 0) {
        throw new Error(
            `RESOURCES_BY_REFERENCE_FIELD lacks ${fieldName} of ${getRouteName(route)}`,
        );
    }
    return records.map(({ id }) => id);
};

/** A query and a multipart body carry every value as text. */
export const hasTextInput = (route) => route.method === 'GET' || Boolean(route.maxFileBytes);

export const listRouteFields = (route) => {
    const { properties, required } = buildInputJsonSchema(route);
    return Object.entries(properties).map(([name, jsonSchema]) => {
        // A schema with a transform is a pipe, whose `in` is the object schema.
        const fieldSchema = (route.schema.in ?? route.schema).shape[name];
        return {
            name,
            jsonSchema,
            isRequired: required.includes(name),
            isServerOwned: Object.keys(jsonSchema).length === 0,
            acceptsValue: (value) =>
                fieldSchema.safeParse(hasTextInput(route) ? String(value) : value).success,
        };
    });
};
