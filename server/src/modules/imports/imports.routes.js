import * as z from 'zod';

import { buildTextSchema } from '@firmstead/domain/fields';
import { IMPORT_DEFINITIONS } from '@firmstead/domain/imports/importDefinitions';
import { IMPORT_OPTION_FIELDS, MAX_IMPORT_BYTES } from '@firmstead/domain/imports/importOptions';
import { MAX_TEXT_LENGTH } from '@firmstead/domain/limits';
import { prepareImport, refreshStatistics, runImport } from './imports.service.js';

const importSchema = z.strictObject({
    file: z.object(
        { name: buildTextSchema(MAX_TEXT_LENGTH), content: z.instanceof(Buffer) },
        'Choose a file.',
    ),
    ...IMPORT_OPTION_FIELDS,
});

export const importRoutes = Object.entries(IMPORT_DEFINITIONS).map(
    ([resourceName, { permission }]) => ({
        method: 'POST',
        path: `/imports/${resourceName}`,
        permission,
        maxFileBytes: MAX_IMPORT_BYTES,
        schema: importSchema,
        prepare: (context, input) => prepareImport(context, resourceName, input),
        handle: runImport,
        afterCommit: (context, result) => refreshStatistics(context, resourceName, result),
    }),
);
