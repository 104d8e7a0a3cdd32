// `npm run bundle` makes the same check on the app's release bundles.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { findDevelopmentMarkers } from '../../dev/developmentMarkers.js';

const RELATIVE_IMPORT_PATTERN = /(?<=(?:from |import ?\(?)')\.[^']+/g;

const listSourceFiles = (directory) =>
    readdirSync(directory, { recursive: true })
        .filter((name) => /(?<!\.test)\.(js|sql)$/.test(name))
        .map((name) => join(directory, name));

const readRelease = (directories) => {
    const files = directories
        .flatMap(listSourceFiles)
        .map((path) => ({ path, code: readFileSync(path, 'utf8') }));
    const listImportedPaths = ({ path, code }) =>
        (code.match(RELATIVE_IMPORT_PATTERN) ?? []).map((name) => join(dirname(path), name));
    return { paths: files.flatMap(listImportedPaths), code: files.map(({ code }) => code).join() };
};

test('the server has no test login, seed, fake or fault switch, and imports none', () => {
    const release = readRelease(['server/src', 'server/migrations', 'domain/src']);

    expect(findDevelopmentMarkers(release)).toEqual([]);
});

test('the check finds each of them in dev/', () => {
    expect(findDevelopmentMarkers(readRelease(['dev']))).toEqual(
        expect.arrayContaining([
            'firmstead-demo',
            join('dev/seed/seedDemoFirm.js'),
            'createFake',
            '/dev/faults',
        ]),
    );
});
