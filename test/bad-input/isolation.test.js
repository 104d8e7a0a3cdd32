// Generated from the route declarations: no request reaches what its caller may not see or set.
import { routes } from '../../server/src/routes.js';
import { PDF_CONTENT } from '../support/attachments.js';
import { createLinkedMember } from '../support/hr.js';
import { createPopulatedOrganization, POPULATED_SALARY } from '../support/populatedOrganization.js';
import { setUpTestApi } from '../support/testApi.js';
import { listFieldSamples, listValuePaths, replaceAtPath } from './requestArbitraries.js';
import { setUpRollbackApi } from './rollbackApi.js';
import {
    getPathIds,
    getReferenceIds,
    getRouteName,
    getRouteRecords,
    listRouteFields,
} from './routeFields.js';
import { DATES } from './sampleValues.js';

const OTHER_TEXT = 'Confidential';
const SALARY_PATTERN = new RegExp(`\\b(${POPULATED_SALARY}|${POPULATED_SALARY / 100})\\b`);

const api = setUpTestApi();
const sendRequest = setUpRollbackApi(api);
let organization;
let otherOrganization;

beforeAll(async () => {
    organization = await createPopulatedOrganization(api, 'Meghna');
    otherOrganization = await createPopulatedOrganization(api, OTHER_TEXT);
});

const listCases = (isIncluded) =>
    routes.filter(isIncluded).map((route) => [getRouteName(route), route]);

const isLeak = ({ text }) =>
    text.includes(OTHER_TEXT) || text.includes(otherOrganization.admin.organization.id);

const isReferenceName = (name = '') => /Ids?$/.test(name);

const hasReferenceField = (route) =>
    listRouteFields(route).some(
        ({ name, isServerOwned, jsonSchema }) =>
            !isServerOwned &&
            [name, ...Object.keys(jsonSchema.items?.properties ?? {})].some(isReferenceName),
    );

const getJsonLength = (value) => JSON.stringify(value).length;

// One date for every field keeps a start date at or before its end date.
const pickPlainValue = (values) =>
    values.includes(DATES[0])
        ? DATES[0]
        : values.toSorted((first, second) => getJsonLength(first) - getJsonLength(second))[0];

/** Returns a request with the required fields, and those that a service needs as well. */
const buildMinimalRequest = (route) => {
    const fields = listFieldSamples({ route, organization }).filter(
        ({ name, isRequired }) => isRequired || name === 'lines' || name === 'employeeId',
    );
    return {
        id: getPathIds(route, organization).at(-1),
        input: Object.fromEntries(
            fields.map(({ name, values }) => [
                name,
                isReferenceName(name)
                    ? getReferenceIds(route, name, organization)[0]
                    : pickPlainValue(values),
            ]),
        ),
        file: { name: 'Receipt.pdf', content: PDF_CONTENT },
    };
};

const sendWithValue = async (route, path, value) => {
    const request = buildMinimalRequest(route);
    const input = replaceAtPath(request.input, path, value);
    const { status, text } = await sendRequest(organization.admin, route, { ...request, input });
    return { path, status, text };
};

/** Sends one request for each reference field, which names the other organization's record. */
const sendForeignReferences = (route) => {
    const fieldPaths = listRouteFields(route)
        .filter(({ isServerOwned }) => !isServerOwned)
        .map(({ name }) => [name]);
    const nestedPaths = listValuePaths(buildMinimalRequest(route).input).filter(
        (path) => path.length > 1,
    );
    const sendReference = (path) => {
        const [id] = getReferenceIds(route, path.at(-1).replace(/s$/, ''), otherOrganization);
        return sendWithValue(route, path, id);
    };
    return Promise.all(
        [...fieldPaths, ...nestedPaths]
            .filter((path) => isReferenceName(path.at(-1)))
            .map(sendReference),
    );
};

test.each(listCases(({ path }) => path.includes(':id')))(
    '%s returns 404 for another organization’s record',
    async (routeName, route) => {
        const [id] = getPathIds(route, otherOrganization);

        const response = await sendRequest(organization.admin, route, {
            ...buildMinimalRequest(route),
            id,
        });

        expect(response.status).toBe(404);
    },
);

test.each(listCases((route) => route.method !== 'GET' && hasReferenceField(route)))(
    '%s returns 422 for each reference to another organization',
    async (routeName, route) => {
        const responses = await sendForeignReferences(route);

        const isRejected = ({ path, status, text }) =>
            status === 422 && path.join('.') in JSON.parse(text).error.fieldErrors;
        expect(responses.filter((response) => !isRejected(response) || isLeak(response))).toEqual(
            [],
        );
    },
);

test.each(listCases((route) => route.method === 'GET' && hasReferenceField(route)))(
    '%s reveals nothing through a reference to another organization',
    async (routeName, route) => {
        const responses = await sendForeignReferences(route);

        expect(responses.filter((response) => response.status >= 500 || isLeak(response))).toEqual(
            [],
        );
    },
);

test.each(listCases(({ method, status }) => method === 'PATCH' || status === 201))(
    '%s stores no value for a server-owned field',
    async (routeName, route) => {
        const value = otherOrganization.admin.organization.id;
        const inputNames = listRouteFields(route)
            .filter(({ isServerOwned }) => !isServerOwned)
            .map(({ name }) => name);
        const [record = organization.admin.user] = getRouteRecords(route, organization);
        const serverOwnedNames = Object.keys(record).filter((name) => !inputNames.includes(name));

        const responses = await Promise.all(
            serverOwnedNames.map((name) => sendWithValue(route, [name], value)),
        );

        expect(
            responses.filter(({ status, text }) => status >= 500 || text.includes(value)),
        ).toEqual([]);
    },
);

const findRoutesThatShowSalary = async (member) => {
    const routeNames = [];
    for (const route of routes.filter(({ method }) => method === 'GET')) {
        const [id] = getPathIds(route, organization);
        const { text } = await sendRequest(member, route, { ...buildMinimalRequest(route), id });
        if (SALARY_PATTERN.test(text)) {
            routeNames.push(getRouteName(route));
        }
    }
    return routeNames;
};

test('an admin reads a salary in the record, its export and its history', async () => {
    expect(await findRoutesThatShowSalary(organization.admin)).toEqual(
        expect.arrayContaining([
            'GET /employees/:id',
            'GET /exports/employees',
            'GET /employees/:id/history',
        ]),
    );
});

test.each(['accountant', 'sales', 'talent', 'executive', 'employee'])(
    'no route shows another employee’s salary to role %s',
    async (role) => {
        const member = await createLinkedMember(organization.admin, { role });

        expect(await findRoutesThatShowSalary(member)).toEqual([]);
    },
);
