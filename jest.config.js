// `node` runs the domain, the API and the dev tools. `ios` and `android` run the app.
const { availableParallelism } = require('node:os');

// Each worker holds up to 1.5 GB and a share of PostgreSQL's default 100 connections.
const MAX_WORKER_COUNT = 4;

const BABEL_PLUGINS = [
    'babel-plugin-transform-import-meta',
    '@babel/plugin-transform-dynamic-import',
];

// Jest loads CommonJS only, so packages that ship ES modules, JSX or Flow pass through Babel.
const ES_MODULE_PACKAGES = [
    '@apidevtools',
    '@borewit/text-codec',
    '@tokenizer',
    'file-type',
    'strtok3',
    'token-types',
    'uint8array-extras',
    'change-case',
    'iconv-lite',
    'postgrator',
    'sql-template-tag',
    'uuid',
];
const REACT_NATIVE_PACKAGES = [
    '@react-native',
    '@react-navigation',
    '@sentry',
    '@shopify/flash-list',
    'immer',
    'react-native',
    'react-redux',
    'victory',
];

// Parts of those packages that are already plain CommonJS.
const COMMONJS_PATTERNS = [
    '/@testing-library/',
    '/react-native-paper/lib/commonjs/',
    '/victory-[a-z-]+/lib(-vendor)?/',
];

const buildIgnorePatterns = (packageNames) => [
    ...COMMONJS_PATTERNS,
    `node_modules/(?!(.*/)?(${packageNames.join('|')}))`,
];

const nodeTransform = {
    '\\.m?js$': [
        'babel-jest',
        {
            configFile: false,
            presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
            plugins: BABEL_PLUGINS,
        },
    ],
};

const buildNodeProject = (displayName, testMatch) => ({
    displayName,
    testMatch,
    transform: nodeTransform,
    transformIgnorePatterns: buildIgnorePatterns(ES_MODULE_PACKAGES),
});

const buildAppProject = (platform, testMatch) => ({
    displayName: platform,
    testMatch,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    transform: {
        '^.+\\.(js|ts|tsx)$': [
            '<rootDir>/test/support/appTransformer.js',
            { plugins: BABEL_PLUGINS },
        ],
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: buildIgnorePatterns([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
});

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/*.test.js';

module.exports = {
    globalSetup: '<rootDir>/test/support/createTestDatabase.js',
    globalTeardown: '<rootDir>/test/support/dropTestDatabase.js',
    // Jest's default leaves one core unused, which doubles the run time on 2 cores.
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 120_000,
    workerIdleMemoryLimit: '1500MB',
    projects: [
        buildNodeProject('node', [
            '<rootDir>/{domain,server,dev}/**/*.test.js',
            '<rootDir>/test/{api,bad-input,operations}/*.test.js',
        ]),
        buildAppProject('ios', [
            ACCEPTANCE_TESTS,
            '<rootDir>/src/**/*.test.js',
            '<rootDir>/test/{simulation,saved-formats}/*.test.js',
        ]),
        buildAppProject('android', [ACCEPTANCE_TESTS, '<rootDir>/src/device/*.test.js']),
        buildNodeProject('browser', ['<rootDir>/test/browser/*.test.js']),
    ],
};
