// Generated from the route declarations. BAD_INPUT_RUN_COUNT and BAD_INPUT_SEED widen the search.
import fc from 'fast-check';

import { RESOURCES } from '@firmstead/domain/resources';
import { createRandomGenerator } from '../../dev/createRandomGenerator.js';
import { routes } from '../../server/src/routes.js';
import { createPopulatedOrganization } from '../support/populatedOrganization.js';
import { setUpTestApi } from '../support/testApi.js';
import {
    buildMalformedRequestArbitrary,
    buildWellFormedRequestArbitrary,
} from './requestArbitraries.js';
import { setUpRollbackApi } from './rollbackApi.js';
import { getRouteName } from './routeFields.js';

const RUN_COUNT = Number(process.env.BAD_INPUT_RUN_COUNT ?? 8);
const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
// An import starts a child process.
const UPLOAD_RUN_COUNT = Math.ceil(Math.sqrt(RUN_COUNT));

const api = setUpTestApi();
const sendRequest = setUpRollbackApi(api);
let organization;

beforeAll(async () => {
    organization = await createPopulatedOrganization(api, 'Meghna');
});

/** An import route gets the export of its own resource, with unused invoice numbers. */
const buildTarget = async (route) => {
    if (!route.path.startsWith('/imports/')) {
        return { route, organization };
    }
    const { text } = await organization.admin.get(route.path.replace('imports', 'exports'));
    return { route, organization, csv: text.replaceAll('INV-', 'OLD-') };
};

/** Returns the error codes of the responses, and throws if any has status 5xx. */
const sendGeneratedRequests = async (route, buildArbitrary) => {
    const errorCodes = [];
    const property = fc.asyncProperty(buildArbitrary(await buildTarget(route)), async (request) => {
        const { status, body } = await sendRequest(organization.admin, route, request);
        errorCodes.push(body.error?.code);
        return status < 500;
    });
    await fc.assert(property, {
        numRuns: route.maxFileBytes ? UPLOAD_RUN_COUNT : RUN_COUNT,
        seed: createRandomGenerator(`${SEED} ${getRouteName(route)}`).getInteger(0, 2 ** 30),
        unbiased: true,
    });
    return errorCodes;
};

test('the organization has a record of every resource', () => {
    expect(Object.keys(organization.records).sort()).toEqual(
        RESOURCES.map(({ name }) => name).sort(),
    );
});

describe.each(routes.map((route) => [getRouteName(route), route]))('%s', (routeName, route) => {
    test('passes extreme values to its service without a 5xx', async () => {
        const errorCodes = await sendGeneratedRequests(route, buildWellFormedRequestArbitrary);

        expect(new Set(errorCodes)).not.toEqual(new Set(['validation_failed']));
    });

    test('responds to malformed input without a 5xx', async () => {
        const errorCodes = await sendGeneratedRequests(route, buildMalformedRequestArbitrary);

        expect(errorCodes).not.toContain('internal_error');
    });
});
