// Reads the production server's configuration from environment variables.
import * as z from 'zod';

const environmentSchema = z.object({
    DATABASE_URL: z
        .string('must be set to a postgres:// URL')
        .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set to an smtp:// or smtps:// URL' }),
    MAIL_FROM: z
        .string('must be set to an e-mail address')
        .regex(/\S@\S/, 'must contain an e-mail address'),
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be set to an http:// or https:// URL' }),
    PORT: z.coerce
        .number('must be an integer from 0 to 65535')
        .int()
        .min(0)
        .max(65535)
        .default(3000),
    HOST: z.string().min(1, 'must be a host name or an IP address').default('127.0.0.1'),
    TRUSTED_PROXY_COUNT: z.coerce.number('must be an integer from 0').int().min(0).default(0),
    REQUESTS_PER_MINUTE: z.coerce.number('must be an integer from 100').int().min(100).optional(),
});

/** Throws an Error whose one-line message names the first missing or invalid variable. */
export const readConfig = (environment) => {
    const { data, error } = environmentSchema.safeParse(environment);
    if (error) {
        const [issue] = error.issues;
        throw new Error(`${issue.path[0]} ${issue.message}`);
    }
    return {
        databaseUrl: data.DATABASE_URL,
        smtpUrl: data.SMTP_URL,
        mailFrom: data.MAIL_FROM,
        publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
        port: data.PORT,
        host: data.HOST,
        trustedProxyCount: data.TRUSTED_PROXY_COUNT,
        requestsPerMinute: data.REQUESTS_PER_MINUTE,
    };
};
