// `npm run bundle`: builds each platform's release bundle into build/, checks that it holds no
// development code, and compiles it with hermesc.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

import { findDevelopmentMarkers } from './developmentMarkers.js';

const OUTPUT_DIRECTORY = 'build';
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

const runProgram = (path, programArguments) =>
    execFileSync(path, programArguments, { stdio: ['ignore', 'ignore', 'inherit'] });

const assertNoDevelopmentCode = (bundlePath) => {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const markers = findDevelopmentMarkers({
        paths: sources.map((source) => relative('.', source)),
        code: readFileSync(bundlePath, 'utf8'),
    });
    if (markers.length > 0) {
        throw new Error(`${bundlePath} contains development code: ${markers.join(', ')}`);
    }
};

const buildBundle = (platform) => {
    const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
    const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
    runProgram(process.execPath, [
        'node_modules/react-native/cli.js',
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
        `--sourcemap-output=${bundlePath}.map`,
    ]);
    assertNoDevelopmentCode(bundlePath);
    // The flags of React Native's release builds.
    runProgram(HERMESC_PATH, [
        '-w',
        '-O',
        '-emit-binary',
        '-output-source-map',
        '-out',
        bytecodePath,
        bundlePath,
    ]);
    console.log(
        `${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`,
    );
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('ios');
buildBundle('android');
