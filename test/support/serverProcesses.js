// Runs the production entry, server/src/main.js, in child processes on loopback.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { setUpSmtpServer } from './smtpServer.js';

const spawnServer = (environment) => {
    const child = spawn(process.execPath, ['server/src/main.js'], {
        env: { ...process.env, ...environment },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exitPromise = once(child, 'close').then(([exitCode]) => exitCode);
    const logEntries = [];
    const lineReader = createInterface(child.stdout);
    lineReader.on('line', (line) => logEntries.push(JSON.parse(line)));

    /** Resolves to the next log entry with `message`. */
    const waitForLogEntry = (message) =>
        new Promise((resolve, reject) => {
            lineReader.on('line', () => {
                if (logEntries.at(-1).msg === message) {
                    resolve(logEntries.at(-1));
                }
            });
            exitPromise.then((exitCode) =>
                reject(
                    new Error(`server exited with code ${exitCode} before logging "${message}"`),
                ),
            );
        });

    /** Resolves to the exit code. */
    const stopProcess = (signal) => {
        child.kill(signal);
        return exitPromise;
    };
    return { logEntries, waitForLogEntry, stopProcess };
};

/**
 * Call once at the top of a test file. Returns `startServer(environment)`. No other file may use
 * `databaseUrl`: a server deletes the sessions and codes that have expired by the system clock.
 */
export const setUpServerProcesses = (databaseUrl) => {
    const servers = [];
    afterAll(() => Promise.all(servers.map((server) => server.stopProcess('SIGKILL'))));
    const mailbox = setUpSmtpServer();

    return async (environment) => {
        const server = spawnServer({
            DATABASE_URL: databaseUrl,
            SMTP_URL: mailbox.url,
            MAIL_FROM: 'mail@firmstead.example',
            PUBLIC_URL: 'https://firmstead.example',
            HOST: '127.0.0.1',
            PORT: '0',
            ...environment,
        });
        servers.push(server);
        const { port } = await server.waitForLogEntry('listening');
        return { ...server, mailbox, url: `http://127.0.0.1:${port}` };
    };
};
