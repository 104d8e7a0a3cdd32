// Besides style, this enforces the dependency rules of docs/architecture.md and Hermes's limits.
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importSortPlugin = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const jestPlugin = reactNativeConfig.find((config) => config.plugins?.jest).plugins.jest;

const TEST_FILES = ['**/*.test.js'];

const NATIVE_ONLY_LIBRARIES = [
    '@dr.pogodin/react-native-fs',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sentry/*',
    'react-native-config',
    'react-native-geolocation-service',
    'react-native-get-random-values',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-mmkv',
    'react-native-pell-rich-editor',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
];

const DEV_CODE = {
    regex: '(^|/)(dev|test|bench)/',
    message: 'Only tests and bench/ import dev code.',
};
const SERVER_CODE = {
    regex: '/server(/|$)',
    message: 'The app and the server share only the domain.',
};
const APP_CODE = {
    regex: '^(\\.\\./)+src/|^react',
    message: 'The app and the server share only the domain.',
};
const NODE_MODULES = { regex: '^node:', message: 'This code runs on Hermes.' };
const ADAPTERS = {
    regex: '/device/',
    message: 'Only index.js imports src/device/. Use useDevice.',
};
const NATIVE_LIBRARIES = {
    group: NATIVE_ONLY_LIBRARIES,
    message: 'Only src/device/ imports a native-only library.',
};
const STORE = {
    regex: '/store/|^react-redux$|^axios$',
    message: 'Screens and components reach the store through hooks.',
};
const VIEWS = {
    regex: '/(screens|components|hooks|navigation)/',
    message: 'The store and the services know no view.',
};
const BUSINESS_RULES = {
    regex: '^@firmstead/domain/(.+/|permissions|resources)',
    message: 'components/ui knows no business rule.',
};
const SQL = { regex: '^(pg|sql-template-tag)$', message: 'SQL belongs in a repository.' };
const ROUTES = {
    regex: '\\.routes\\.js$',
    message: 'Dependencies run routes → services → repositories.',
};
const SERVICES = { ...ROUTES, regex: '\\.service\\.js$' };

const APP_PATTERNS = [DEV_CODE, SERVER_CODE, NODE_MODULES, ADAPTERS, NATIVE_LIBRARIES];
const SERVER_PATTERNS = [DEV_CODE, APP_CODE];

// A later entry replaces the patterns of an earlier one for the files that both match.
const restrictImports = (files, patterns) => ({
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const HERMES_MESSAGE = 'Hermes lacks this, although Node has it.';
const HERMES_PROPERTIES = [
    ...['toSorted', 'formatToParts'].map((property) => ({ property })),
    ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
    ...[
        'DisplayNames',
        'ListFormat',
        'Locale',
        'PluralRules',
        'RelativeTimeFormat',
        'Segmenter',
        'supportedValuesOf',
    ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const DEVICE_SYNTAX = [
    { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE },
    {
        selector: 'Literal[value="web"], Property[key.name="web"]',
        message: 'src/ knows nothing of the browser.',
    },
];

const CLOCK_SYNTAX = {
    selector:
        'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
    message: 'Take the time from the injected clock or from a parameter.',
};

module.exports = [
    { ignores: ['android/', 'ios/', 'build/'] },
    ...reactNativeConfig,
    {
        plugins: { 'import-sort': importSortPlugin },
        languageOptions: { globals: globals.es2023 },
        rules: {
            'import-sort/imports': [
                'error',
                { groups: [['^\\u0000'], ['^node:', '^@?\\w'], ['^@firmstead/', '^\\.']] },
            ],
            'max-lines': ['error', 300],
            'no-catch-shadow': 'off',
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            'prefer-const': 'error',
        },
    },
    {
        files: ['{server,dev,test,bench}/**', '*.config.js', ...TEST_FILES],
        languageOptions: { globals: globals.node },
    },
    { files: ['dev/preview/**', 'test/browser/**'], languageOptions: { globals: globals.browser } },
    { files: ['test/**', 'bench/**'], languageOptions: { globals: globals.jest } },
    { files: TEST_FILES, rules: jestPlugin.configs['flat/recommended'].rules },
    {
        files: ['**/*.js'],
        ignores: ['src/device/*.test.js'],
        rules: {
            'jest/no-restricted-jest-methods': [
                'error',
                { mock: 'Pass a fake as an argument. Only adapter tests mock a module.' },
            ],
        },
    },
    {
        files: ['{src,domain}/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-globals': [
                'error',
                'Buffer',
                'crypto',
                'document',
                'localStorage',
                'navigator',
                'structuredClone',
                'TextDecoder',
                'window',
            ],
            'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
            'no-restricted-syntax': ['error', ...DEVICE_SYNTAX, CLOCK_SYNTAX],
        },
    },
    { files: ['src/device/**'], rules: { 'no-restricted-syntax': ['error', ...DEVICE_SYNTAX] } },
    restrictImports(['domain/**'], [DEV_CODE, SERVER_CODE, APP_CODE, NODE_MODULES, SQL]),
    restrictImports(['src/**'], APP_PATTERNS),
    restrictImports(['index.js', 'src/device/**'], [DEV_CODE, SERVER_CODE, NODE_MODULES]),
    restrictImports(['src/{screens,components}/**'], [...APP_PATTERNS, STORE]),
    restrictImports(['src/components/ui/**'], [...APP_PATTERNS, STORE, BUSINESS_RULES]),
    restrictImports(['src/{store,services}/**'], [...APP_PATTERNS, VIEWS]),
    restrictImports(['server/**'], [...SERVER_PATTERNS, SQL]),
    restrictImports(['server/**/*.service.js'], [...SERVER_PATTERNS, SQL, ROUTES]),
    restrictImports(
        ['server/**/*.repository.js', 'server/src/database/**'],
        [...SERVER_PATTERNS, ROUTES, SERVICES],
    ),
];
