// babel-jest for the `ios` and `android` projects. Jest caches transforms per project, although
// Babel's output is the same for both, so this adds a cache that they share.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const babelJest = require('babel-jest');

// Another worker may read `path` at the same time.
const writeFileAtomically = (path, text) => {
    const temporaryPath = `${path}.${process.pid}`;
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(temporaryPath, text);
    renameSync(temporaryPath, path);
};

const createTransformer = (babelOptions) => {
    const transformer = babelJest.createTransformer(babelOptions);

    const transformSource = (source, path, options) => {
        const cacheKey = transformer.getCacheKey(source, path, { ...options, configString: '' });
        const cachePath = join(options.config.cacheDirectory, 'app-transforms', cacheKey);
        if (!existsSync(cachePath)) {
            const result = transformer.process(source, path, options);
            writeFileAtomically(cachePath, JSON.stringify(result));
        }
        return JSON.parse(readFileSync(cachePath, 'utf8'));
    };
    return { ...transformer, process: transformSource };
};

module.exports = { createTransformer };
