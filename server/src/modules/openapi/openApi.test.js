import SwaggerParser from '@apidevtools/swagger-parser';

import { createClient, readBody } from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';
import { routes } from '../../routes.js';

const api = setUpTestApi();

const getDescription = () => readBody(createClient(api).get('/openapi.json'));

test('the description is valid OpenAPI 3.1', async () => {
    const options = { resolve: { external: false } };

    const validation = SwaggerParser.validate(await getDescription(), options);

    await expect(validation).resolves.toMatchObject({ openapi: '3.1.0' });
});

test('every other route has an operation with its own operationId', async () => {
    const { paths } = await getDescription();

    const operations = Object.values(paths).flatMap(Object.values);

    expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(routes.length - 1);
});

test('POST /payments has its roles, required fields and status', async () => {
    const { paths } = await getDescription();

    expect(paths['/payments'].post).toMatchObject({
        description: 'Allowed for admin, accountant.',
        requestBody: {
            content: { 'application/json': { schema: { required: ['invoiceId', 'amount'] } } },
        },
        responses: { 201: {} },
    });
});

test('an upload has a multipart body with a binary file', async () => {
    const { paths } = await getDescription();

    const { schema } = paths['/attachments'].post.requestBody.content['multipart/form-data'];

    expect(schema.properties.file).toMatchObject({ format: 'binary', maxLength: 10_485_760 });
});
