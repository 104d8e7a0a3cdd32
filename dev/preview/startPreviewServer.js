// Serves the preview page, its fonts and its bundle. Metro exposes repository files, so only on loopback.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import express from 'express';
import Metro from 'metro';

import { startHttpServer } from '../startHttpServer.js';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

const FONT_DIRECTORIES = [
    '../../src/assets/fonts',
    '../../node_modules/@react-native-vector-icons/material-design-icons/fonts',
];

export const startPreviewServer = async ({ apiUrl, port }) => {
    const config = await Metro.loadConfig({ config: resolvePath('metro.config.cjs') });
    const metro = await Metro.createConnectMiddleware({
        ...config,
        reporter: { update: () => {} },
    });
    const page = await readFile(resolvePath('index.html'), 'utf8');

    const router = express.Router();
    router.get('/', (request, response) => response.send(page.replace('API_URL', apiUrl)));
    router.use(
        '/fonts',
        FONT_DIRECTORIES.map((directory) => express.static(resolvePath(directory))),
    );
    return startHttpServer([router, metro.middleware], port);
};
