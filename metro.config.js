const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/**
 * Metro configuration
 * https://reactnative.dev/docs/metro
 *
 * @type {import('@react-native/metro-config').MetroConfig}
 */
const config = {
    resolver: {
        // React Native's fields, plus `module`. Without it, the bundle holds both the CommonJS and
        // the ES module build of victory, d3 and react-hook-form.
        resolverMainFields: ['react-native', 'browser', 'module', 'main'],
    },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
