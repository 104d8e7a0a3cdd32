module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // zod uses `export * as`, which the preset does not transform. The worklets plugin must be last.
    plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
    env: {
        // Rewrites imports only, so that a release bundle holds just the Paper components in use.
        production: { plugins: ['react-native-paper/babel'] },
    },
};
