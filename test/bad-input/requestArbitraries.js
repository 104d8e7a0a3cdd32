// fast-check arbitraries of a route's requests. A request is { id, input, file }.
import fc from 'fast-check';

import { PDF_CONTENT } from '../support/attachments.js';
import { getPathIds, getReferenceIds, getRouteRecords, listRouteFields } from './routeFields.js';
import { BAD_CURSORS, BAD_TEXTS, BAD_VALUES, DATES, TEXTS, TIMESTAMPS } from './sampleValues.js';

const CANDIDATE_COUNT = 60;
const FILE_SIGNATURES = ['', '89504e470d0a1a0a', 'ffd8ffe0', '504b0304', 'fffe'];

const buildStringArbitrary = ({ format, maxLength = 200 }, name, { route, organization }) => {
    if (format === 'uuid') {
        return name === 'id'
            ? fc.uuid()
            : fc.constantFrom(...getReferenceIds(route, name, organization));
    }
    const storedValues = getRouteRecords(route, organization).map((record) => record[name] ?? '');
    const samplesByFormat = { date: DATES, 'date-time': TIMESTAMPS };
    return fc.constantFrom(
        ...(samplesByFormat[format] ?? [...TEXTS, ...storedValues, '한'.repeat(maxLength)]),
    );
};

/** Generates typical and extreme values of the type that `jsonSchema` describes. */
const buildValueArbitrary = (jsonSchema, name, target) => {
    const buildChild = (childSchema, childName = name) =>
        buildValueArbitrary(childSchema, childName, target);
    const {
        anyOf,
        type,
        items,
        properties,
        minimum = 0,
        maximum = 2199,
        minItems = 0,
        maxItems,
    } = jsonSchema;
    if (jsonSchema.enum) {
        return fc.constantFrom(...jsonSchema.enum);
    }
    if (anyOf || Array.isArray(type)) {
        const alternatives = anyOf ?? type.map((typeName) => ({ type: typeName }));
        return fc.oneof(...alternatives.map((alternative) => buildChild(alternative)));
    }
    if (properties) {
        const entries = Object.entries(properties).map(([key, value]) => [
            key,
            buildChild(value, key),
        ]);
        return fc.record(Object.fromEntries(entries));
    }
    switch (type) {
        case 'string':
            return buildStringArbitrary(jsonSchema, name, target);
        case 'integer':
        case 'number':
            return fc.constantFrom(0, 1, 3, 0.5, 2026, minimum, maximum);
        case 'boolean':
            return fc.boolean();
        case 'array':
            return fc.array(buildChild(items), {
                minLength: minItems,
                maxLength: maxItems,
                size: 'xsmall',
            });
        case 'object':
            return fc.dictionary(
                fc.constantFrom(...TEXTS),
                buildChild(jsonSchema.additionalProperties),
                { maxKeys: 1 },
            );
        default:
            return fc.constant(null);
    }
};

/** Returns the route's fields, each with some `values` that its schema accepts. */
export const listFieldSamples = (target) =>
    listRouteFields(target.route)
        .filter(({ name, isServerOwned }) => !isServerOwned && name !== 'file' && name !== 'cursor')
        .map((field) => {
            const arbitrary = buildValueArbitrary(field.jsonSchema, field.name, target);
            const candidates = fc.sample(arbitrary, {
                numRuns: CANDIDATE_COUNT,
                seed: 1,
                unbiased: true,
            });
            return { ...field, values: candidates.filter(field.acceptsValue) };
        })
        .filter(({ values }) => values.length > 0);

/** Generates `csv` with one cell replaced. */
const buildCsvArbitrary = (csv) => {
    const cells = csv.split(',');
    return fc
        .tuple(fc.nat(cells.length - 1), fc.constantFrom(...BAD_TEXTS, ...TEXTS, ...DATES))
        .map(([index, text]) => Buffer.from(cells.with(index, text).join(',')));
};

const damagedContentArbitrary = fc
    .tuple(fc.constantFrom(...FILE_SIGNATURES), fc.uint8Array())
    .map(([signature, bytes]) => Buffer.concat([Buffer.from(signature, 'hex'), bytes]));

const buildFileArbitrary = ({ csv }) =>
    fc.record({
        name: fc.constantFrom('a.csv', 'a.xlsx', '../../a.pdf', '%E0%A4.png'),
        content: fc.oneof(
            { weight: 3, arbitrary: csv ? buildCsvArbitrary(csv) : fc.constant(PDF_CONTENT) },
            { weight: 1, arbitrary: damagedContentArbitrary },
        ),
    });

/**
 * Generates requests whose fields each pass their schema, so that they reach the route's service.
 * `target` is { route, organization, csv }; `csv` is a file that the route can import.
 */
export const buildWellFormedRequestArbitrary = (target) => {
    const fieldEntries = listFieldSamples(target).map(({ name, isRequired, values }) => [
        name,
        fc.oneof(
            { weight: 1, arbitrary: fc.constantFrom(...values) },
            { weight: isRequired ? 0 : 2, arbitrary: fc.constant(undefined) },
        ),
    ]);
    return fc.record({
        id: fc.constantFrom(...getPathIds(target.route, target.organization)),
        input: fc.record(Object.fromEntries(fieldEntries)),
        file: target.route.maxFileBytes ? buildFileArbitrary(target) : fc.constant(undefined),
    });
};

/** Returns the path of `value` itself and of everything nested in it. */
export const listValuePaths = (value, path = []) => [
    path,
    ...Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, child]) =>
        listValuePaths(child, [...path, key]),
    ),
];

export const replaceAtPath = (value, [key, ...remainingPath], replacement) =>
    key === undefined
        ? replacement
        : Object.assign(Array.isArray(value) ? [] : {}, value, {
              [key]: replaceAtPath(value?.[key], remainingPath, replacement),
          });

/** Generates well-formed requests in which one value, at any depth, or the path id is replaced. */
export const buildMalformedRequestArbitrary = (target) => {
    const fieldNames = listRouteFields(target.route).map(({ name }) => name);
    const fieldPaths = [...fieldNames, 'unknown'].map((name) => [name]);
    const badValueArbitrary = fc.oneof(
        fc.constantFrom(...BAD_VALUES),
        fc.jsonValue({ maxDepth: 2 }),
    );

    return buildWellFormedRequestArbitrary(target).chain((request) => {
        const replaceInput = ([path, value]) => ({
            ...request,
            input: replaceAtPath(request.input, path, value),
        });
        const pathArbitrary = fc.constantFrom(...fieldPaths, ...listValuePaths(request.input));
        return fc.oneof(
            { weight: 4, arbitrary: fc.tuple(pathArbitrary, badValueArbitrary).map(replaceInput) },
            {
                weight: fieldNames.includes('cursor') ? 2 : 0,
                arbitrary: fc
                    .constantFrom(...BAD_CURSORS)
                    .map((cursor) => replaceInput([['cursor'], cursor])),
            },
            {
                weight: request.file ? 1 : 0,
                arbitrary: fc.constant({ ...request, file: { ...request.file, name: 'a%00.csv' } }),
            },
            {
                weight: request.id ? 1 : 0,
                arbitrary: fc.constantFrom('1', '%00', '%E0%A4').map((id) => ({ ...request, id })),
            },
        );
    });
};
