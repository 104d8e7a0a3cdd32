// Recognizes the test logins, seed data, fakes and fault switches, which no release may contain.
import { DEMO_LOGINS, DEMO_ORGANIZATION, DEMO_PASSWORD } from './seed/demoLogins.js';

const DEVELOPMENT_PATH_PATTERN = /^(dev|test|bench)\/|\.test\.js$/;

const DEVELOPMENT_TEXTS = [
    DEMO_PASSWORD,
    DEMO_ORGANIZATION.name,
    ...DEMO_LOGINS.map(({ email }) => email),
    '/dev/faults',
    'createFake',
];

/** `paths` are a release's source files, relative to the repository. `code` is their content. */
export const findDevelopmentMarkers = ({ paths, code }) => [
    ...paths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path.replaceAll('\\', '/'))),
    ...DEVELOPMENT_TEXTS.filter((text) => code.includes(text)),
];
