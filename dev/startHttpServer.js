import { once } from 'node:events';
import express from 'express';

/** Serves `middlewares` on loopback. Port 0 picks a free port. */
export const startHttpServer = async (middlewares, port = 0) => {
    const server = express().disable('x-powered-by').use(middlewares).listen(port, '127.0.0.1');
    await once(server, 'listening');
    const close = async () => {
        server.close();
        server.closeAllConnections();
        await once(server, 'close');
    };
    return { url: `http://127.0.0.1:${server.address().port}`, close };
};
