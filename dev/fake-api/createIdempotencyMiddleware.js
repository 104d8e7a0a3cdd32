import { RuleViolationError } from '@firmstead/domain/errors';

/** Replays the first successful response to an Idempotency-Key. */
export const createIdempotencyMiddleware = () => {
    const responsesByKey = new Map();

    return (request, response, next) => {
        const key = request.get('Idempotency-Key');
        const requestText = JSON.stringify([
            response.locals.membership.id,
            request.method,
            request.url,
            request.body,
        ]);
        const storedResponse = responsesByKey.get(key);
        if (storedResponse && storedResponse.requestText !== requestText) {
            throw new RuleViolationError(
                'idempotency_key_reused',
                `Idempotency-Key ${key} was used for a different request`,
                {},
            );
        }
        if (storedResponse) {
            response.set('Idempotent-Replayed', 'true');
            response.status(storedResponse.status).type('json').send(storedResponse.body);
            return;
        }

        const endResponse = response.end.bind(response);
        response.end = (body, ...otherArguments) => {
            if (key && response.statusCode < 300) {
                responsesByKey.set(key, { requestText, status: response.statusCode, body });
            }
            return endResponse(body, ...otherArguments);
        };
        next();
    };
};
