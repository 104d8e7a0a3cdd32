import * as z from 'zod';

/** Returns the JSON Schema of what a client sends to `route`: its query, body or multipart fields. */
export const buildInputJsonSchema = ({ schema = z.strictObject({}) }) => {
    const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
        io: 'input',
        unrepresentable: 'any',
    });
    return { required: [], ...jsonSchema };
};
