import { once } from 'node:events';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and resolves once every request in flight has its response. */
export const closeServer = async (server) => {
    // `close` alone leaves a busy keep-alive connection open, and serves it indefinitely.
    server.prependListener('request', (request, response) =>
        response.setHeader('Connection', 'close'),
    );
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    server.close();
    await once(server, 'close');
    clearInterval(idleCheck);
};
