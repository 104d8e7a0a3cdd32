// A saved format is a gzipped JSON file that holds a database and a device as one release left them:
//
//   savedAt, databaseSql        When it was saved, and the output of pg_dump.
//   storageEntries, files       The device store with its unsent writes, and their files as Base64.
//   admin, responses            The signed-in member, and what the API returned for each URL.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';

const DIRECTORY = 'test/saved-formats';
const EXTENSION = '.json.gz';

export const listSavedFormats = () =>
    readdirSync(DIRECTORY).filter((name) => name.endsWith(EXTENSION));

export const readSavedFormat = (fileName) =>
    JSON.parse(gunzipSync(readFileSync(`${DIRECTORY}/${fileName}`)));

export const writeSavedFormat = (version, savedFormat) =>
    writeFileSync(`${DIRECTORY}/${version}${EXTENSION}`, gzipSync(JSON.stringify(savedFormat)));
