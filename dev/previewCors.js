import cors from 'cors';

import { MEMBERSHIP_VERSION_HEADER } from '@firmstead/domain/organization/memberships';

/** Lets the browser preview, and no other site, call a development API. */
export const previewCors = cors({
    origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/,
    exposedHeaders: [MEMBERSHIP_VERSION_HEADER, 'Idempotent-Replayed', 'Retry-After'],
    maxAge: 600,
});
