// Metro for the browser preview. Its one rule selects react-native-web as the renderer.
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
    transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
    resolver: {
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser'],
        resolveRequest: (context, moduleName, platform) =>
            context.resolveRequest(
                { ...context, preferNativePlatform: false },
                moduleName === 'react-native' ? 'react-native-web' : moduleName,
                platform,
            ),
    },
});
