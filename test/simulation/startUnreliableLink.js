// The network between one app launch and the server processes. It sends each request to a random
// process, and drops, delays and repeats some requests and responses.
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import express from 'express';

import { createFaultInjector } from '../../dev/faultInjector';
import { startHttpServer } from '../../dev/startHttpServer';

const MAX_DELAY_MS = 30;
const REPEAT_PROBABILITY = 0.2;
const SLOW_RESPONSE_PROBABILITY = 0.1;

const WRITE_FAULTS = [
    { kind: 'drop_request', probability: 0.1 },
    { kind: 'drop_response', probability: 0.2 },
    { kind: 'status', status: 502, probability: 0.05 },
];
const RANDOM_FAULTS = [
    ...['POST', 'PATCH', 'DELETE'].flatMap((method) =>
        WRITE_FAULTS.map((fault) => ({ ...fault, method })),
    ),
    { kind: 'drop_request', method: 'GET', probability: 0.15 },
    { kind: 'delay', delayMs: MAX_DELAY_MS, probability: 0.1 },
];

const FAULTS_BY_MODE = {
    unreliable: RANDOM_FAULTS,
    offline: [{ kind: 'drop_request' }],
    reliable: [],
};

export const startUnreliableLink = async (servers, random) => {
    const faultInjector = createFaultInjector(random.getNumber);
    const requestsInFlight = new Set();
    let mode;

    const setMode = (nextMode) => {
        mode = nextMode;
        faultInjector.clearFaults();
        FAULTS_BY_MODE[mode].forEach(faultInjector.addFault);
    };

    const shouldInjectFault = (probability) =>
        mode === 'unreliable' && random.getNumber() < probability;
    const waitRandomDelay = () => delay(random.getInteger(0, MAX_DELAY_MS));

    const sendToServer = async ({ method, originalUrl, headers, body }) => {
        const url = random.pickItem(servers).url + originalUrl;
        const [message] = await once(
            sendHttpRequest(url, { method, headers }).end(body),
            'response',
        );
        return {
            status: message.statusCode,
            headers: message.headers,
            body: await buffer(message),
        };
    };

    const trackRequest = (promise) => {
        requestsInFlight.add(promise);
        return promise.finally(() => requestsInFlight.delete(promise));
    };

    const forwardRequest = async (request, response) => {
        if (request.method !== 'GET' && shouldInjectFault(REPEAT_PROBABILITY)) {
            trackRequest(waitRandomDelay().then(() => sendToServer(request)));
        }
        const { status, headers, body } = await trackRequest(sendToServer(request));
        if (shouldInjectFault(SLOW_RESPONSE_PROBABILITY)) {
            await waitRandomDelay();
        }
        response.writeHead(status, headers).end(body);
    };

    /** Resolves once the servers have responded to every request that was delayed or repeated. */
    const waitUntilDrained = async () => {
        await delay(MAX_DELAY_MS);
        await Promise.all(requestsInFlight);
    };

    const parseRawBody = express.raw({ type: () => true });
    const server = await startHttpServer([parseRawBody, faultInjector.middleware, forwardRequest]);
    setMode('reliable');
    return { ...server, setMode, waitUntilDrained };
};
