// The values from which requests are built.
import { MAX_DATE, MIN_DATE } from '@firmstead/domain/limits';
import { encodeCursor } from '../../server/src/database/listQuery.js';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

export const DATES = ['2026-03-10', '2026-03-12', '2028-02-29', MIN_DATE, MAX_DATE];

export const TIMESTAMPS = [
    '2026-03-09T11:00:00Z',
    '2026-03-10T09:00:00.123456+06:00',
    `${MIN_DATE}T00:00:00+23:59`,
    `${MAX_DATE}T23:59:59-23:59`,
];

/** Text that some field accepts. The last ones are special to SQL, HTML, CSV or JavaScript. */
export const TEXTS = [
    'Safety',
    'true',
    'false',
    'Pacific/Kiritimati',
    'salma@example.com',
    '+8801712345678',
    '{}',
    '',
    "%_\\' OR $1 --",
    '<b>"{a,b}"</b>',
    '=1+1\r\n',
    'İß\u0301😀',
    '__proto__',
    'constructor',
];

export const BAD_TEXTS = [
    'a\0b',
    '\ud800',
    'x'.repeat(3000),
    '2026-02-30',
    '0000-01-01',
    '9999-12-31',
    '2026-03-10T25:61:00Z',
    '99999999999999999999',
    '1e400',
    'NaN',
    '-1',
    NIL_ID,
];

export const BAD_CURSORS = [
    'not a cursor',
    ...[{}, [], [null, null]].map(encodeCursor),
    ...[...BAD_TEXTS, null, 1e300, 0.5, 2 ** 40].flatMap((value) => [
        encodeCursor([value, NIL_ID]),
        encodeCursor([DATES[0], NIL_ID, value]),
    ]),
];

export const BAD_VALUES = [
    ...BAD_TEXTS,
    null,
    true,
    -1,
    0.001,
    2 ** 31,
    Number.MAX_SAFE_INTEGER,
    Number.MAX_VALUE,
    [],
    [null],
    ['a', 'b'],
    {},
    { length: 1e9 },
];
