module.exports = {
    dependencies: {
        // The crash reporter sets `enableNative: false`, so Sentry's native SDKs are not linked.
        '@sentry/react-native': { platforms: { android: null, ios: null } },
    },
};
