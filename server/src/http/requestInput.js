// Reads a request's headers, body and `:id`, and passes them to the route's handler.
// An `exchange` is { route, recordRoute, request, response }.
import { promisify } from 'node:util';
import express from 'express';
import multer from 'multer';
import * as z from 'zod';

import { findConflictingFields } from '@firmstead/domain/changes';
import { idSchema } from '@firmstead/domain/fields';
import { parseInput } from '@firmstead/domain/validation';
import { EditConflictError, ForbiddenError, HttpError, NotFoundError } from '../errors.js';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
// A field name such as a[999999999] would otherwise become an array of that length.
const MULTIPART_LIMITS = {
    files: 1,
    fields: 20,
    fieldSize: 64 * 1024,
    fieldNestingDepth: 1,
    fieldArrayIndexLimit: 100,
};
const EMPTY_INPUT_SCHEMA = z.strictObject({});

// Any content type is read as JSON, so that a mislabelled body is never silently ignored.
const readJsonBody = promisify(express.json({ limit: MAX_JSON_BODY_BYTES, type: () => true }));

const readMultipartBody = async (request, response, maxFileBytes) => {
    const limits = { ...MULTIPART_LIMITS, fileSize: maxFileBytes };
    const readParts = promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'));
    await readParts(request, response).catch((error) => {
        if (error.code === 'LIMIT_FILE_SIZE') {
            throw new HttpError(413, 'file_too_large', `file exceeds ${maxFileBytes} bytes`, {
                file: `Choose a file of at most ${maxFileBytes / 1024 / 1024} MB.`,
            });
        }
        throw new HttpError(400, 'malformed_request', `invalid multipart body: ${error.message}`);
    });
};

export const readRequestBody = ({ route, request, response }) =>
    route.maxFileBytes
        ? readMultipartBody(request, response, route.maxFileBytes)
        : readJsonBody(request, response);

export const readOrgId = (request) => {
    const { data: orgId } = idSchema.safeParse(request.get('X-Org-Id'));
    if (!orgId) {
        throw new ForbiddenError('header X-Org-Id must be the id of an organization');
    }
    return orgId;
};

// React Native's FormData percent-encodes a file name. Other clients can send one like "15%.pdf".
const decodeFileName = (name) => {
    try {
        return decodeURIComponent(name);
    } catch {
        return name;
    }
};

export const parseRequestInput = ({ route, request }) => {
    const { query, body = {}, file } = request;
    const schema = route.schema ?? EMPTY_INPUT_SCHEMA;
    if (file) {
        return parseInput(schema, {
            ...body,
            file: { name: decodeFileName(file.originalname), content: file.buffer },
        });
    }
    return parseInput(schema, route.method === 'GET' ? query : body);
};

/** Returns `:id` in lower case, or undefined when the path has no valid id. */
export const readRecordId = (request) =>
    request.params.id && idSchema.safeParse(request.params.id).data;

const loadRecord = (context, { route, request }) => {
    const id = readRecordId(request);
    if (!id) {
        throw new NotFoundError(route.path, request.params.id);
    }
    return route.load(context, id);
};

export const invokeHandler = async (context, exchange, input) => {
    const { load, handle } = exchange.route;
    if (!load) {
        return handle(context, input);
    }
    const record = await loadRecord(context, exchange);
    const { previousValues = {}, ...changes } = input;
    const conflictingFields = findConflictingFields(record, changes, previousValues);
    if (conflictingFields.length > 0) {
        throw new EditConflictError(conflictingFields, record);
    }
    return handle ? handle(context, record, changes) : record;
};
