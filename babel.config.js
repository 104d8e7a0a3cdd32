const { devDependencies } = require('./package.json');

const PRESET = 'module:@react-native/babel-preset';

module.exports = {
    presets: [PRESET],
    // zod uses `export * as`, which the preset does not transform. The worklets plugin must be last.
    plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
    env: {
        production: {
            // Without a version, Babel assumes runtime 7.0 and copies newer helpers into each module.
            presets: [[PRESET, { enableBabelRuntime: devDependencies['@babel/runtime'] }]],
            // Rewrites imports only, so that a release bundle holds just the Paper components in use.
            plugins: ['react-native-paper/babel'],
        },
    },
};
