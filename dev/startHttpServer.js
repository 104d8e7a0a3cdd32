import { once } from 'node:events';
import express from 'express';

/** Port 0 picks a free port. */
export const startHttpServer = async (middlewares, port = 0, host = '127.0.0.1') => {
    const server = express().disable('x-powered-by').use(middlewares).listen(port, host);
    await once(server, 'listening');
    const close = async () => {
        server.close();
        server.closeAllConnections();
        await once(server, 'close');
    };
    return {
        url: `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${server.address().port}`,
        close,
    };
};
