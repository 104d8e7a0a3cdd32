// Finds a country by its English name, its own name, or its ISO 3166 code.
import { getCountryDataList } from 'countries-list';

import { normalizeHeading } from './headings.js';

const COMMON_NAMES = {
    AE: ['UAE'],
    CZ: ['Czech Republic', 'Czechia'],
    GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
    NL: ['Holland', 'The Netherlands'],
    TR: ['Turkey'],
    US: ['United States of America'],
};

const CODES_BY_NAME = new Map(
    getCountryDataList().flatMap(({ iso2, iso3, name, native }) =>
        [iso2, iso3, name, native, ...(COMMON_NAMES[iso2] ?? [])].map((text) => [
            normalizeHeading(text),
            iso2,
        ]),
    ),
);

/** Returns the two-letter code, or null. */
export const findCountryCode = (text) => CODES_BY_NAME.get(normalizeHeading(text)) ?? null;
