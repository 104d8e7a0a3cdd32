// Middleware that delays, drops or refuses requests on demand. It fronts the real and the fake API.
import { setTimeout as delay } from 'node:timers/promises';
import express from 'express';
import * as z from 'zod';

const faultSchema = z.strictObject({
    kind: z.enum(['delay', 'drop_request', 'drop_response', 'status']),
    method: z.string().optional(),
    pathPrefix: z.string().default('/'),
    // How many requests the fault affects.
    count: z.int().min(1).default(Number.MAX_SAFE_INTEGER),
    probability: z.number().min(0).max(1).default(1),
    delayMs: z.int().min(0).default(20_000),
    status: z.int().min(400).max(599).default(500),
    code: z.string().default('injected_fault'),
});

const matchesRequest = (fault, request) =>
    fault.count > 0 &&
    request.path.startsWith(fault.pathPrefix) &&
    (fault.method ?? request.method) === request.method;

const FAULT_HANDLERS = {
    delay: async ({ delayMs }, request, response, next) => {
        await delay(delayMs, null, { ref: false });
        next();
    },
    drop_request: (fault, request) => request.socket.destroy(),
    drop_response: (fault, request, response, next) => {
        response.write = () => true;
        response.end = () => request.socket.destroy();
        next();
    },
    status: ({ status, code }, request, response) => {
        const fieldErrors = status === 422 ? { name: 'The server refused this value.' } : {};
        const error = { code, message: `injected status ${status}`, fieldErrors };
        response.status(status).json({ error });
    },
};

/** `getRandomNumber` decides each fault's `probability`; pass a seeded one for a repeatable run. */
export const createFaultInjector = (getRandomNumber = Math.random) => {
    let faults = [];
    const addFault = (fault) => faults.push(faultSchema.parse(fault));
    const clearFaults = () => {
        faults = [];
    };

    const middleware = express.Router();
    middleware.post('/dev/faults', express.json(), (request, response) => {
        addFault(request.body);
        response.status(204).end();
    });
    middleware.delete('/dev/faults', (request, response) => {
        clearFaults();
        response.status(204).end();
    });
    middleware.use((request, response, next) => {
        const fault = faults.find(
            (candidate) =>
                matchesRequest(candidate, request) && getRandomNumber() < candidate.probability,
        );
        if (!fault) {
            return next();
        }
        fault.count -= 1;
        return FAULT_HANDLERS[fault.kind](fault, request, response, next);
    });

    return { middleware, addFault, clearFaults };
};
