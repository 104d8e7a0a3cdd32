// The choices in the organization's forms.
import countryNames from 'countries-list/minimal/countries.en.min.json';
import currencyCodes from 'currency-codes';

import { INDUSTRY_LABELS } from '@firmstead/domain/organization/industries';
import { COUNTRY_CODES } from '@firmstead/domain/organization/organizations';
import { listTimeZoneNames } from '@firmstead/domain/timeZones';
import { formatDate } from '../utils/dateDisplay';
import { convertLabelsToOptions } from '../utils/options';

export const INDUSTRY_OPTIONS = convertLabelsToOptions(INDUSTRY_LABELS);

export const CURRENCY_OPTIONS = currencyCodes.data.map(({ code, currency }) => ({
    value: code,
    label: `${code} · ${currency}`,
}));

export const COUNTRY_OPTIONS = convertLabelsToOptions(countryNames)
    .filter(({ value }) => COUNTRY_CODES.includes(value))
    .sort((first, second) => (first.label < second.label ? -1 : 1));

export const MONTH_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatDate(`2000-${String(index + 1).padStart(2, '0')}-01`, 'MMMM'),
}));

/** A device may report an alias such as Asia/Calcutta, so `currentName` is always included. */
export const getTimeZoneOptions = (currentName) =>
    [...new Set([currentName, ...listTimeZoneNames()])].map((name) => ({
        value: name,
        label: name.replace(/_/g, ' '),
    }));
