import currencyCodes from 'currency-codes';
import { getCountries } from 'libphonenumber-js/min';
import * as z from 'zod';

import { defineResource } from '../defineResource.js';
import { allowBlank, buildEnumSchema, dateSchema, nameSchema, textSchema } from '../fields.js';
import { findTimeZoneName } from '../timeZones.js';
import { INDUSTRY_LABELS } from './industries.js';

export const COUNTRY_CODES = getCountries();

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const FIELD_PERMISSIONS = {
    lockDate: 'organizations.updateLockDate',
    workWeek: 'organizations.updateWorkWeek',
};

export const getOrganizationFieldPermission = (fieldName) =>
    FIELD_PERMISSIONS[fieldName] ?? 'organizations.updateProfile';

const buildDegreesSchema = (limit) => {
    const message = `Enter degrees between -${limit} and ${limit}.`;
    return z.number(message).min(-limit, message).max(limit, message);
};

export const organizationResource = defineResource({
    name: 'organizations',
    label: 'Firm',
    prefetchCount: 0,
    fields: {
        name: nameSchema,
        industry: buildEnumSchema(Object.keys(INDUSTRY_LABELS)),
        currency: z.enum(currencyCodes.codes(), 'Choose a currency.'),
        fiscalStartMonth: z
            .int('Choose a month.')
            .min(1, 'Choose a month.')
            .max(12, 'Choose a month.'),
        timeZone: nameSchema.transform(findTimeZoneName).pipe(z.string('Choose a time zone.')),
        country: z.enum(COUNTRY_CODES, 'Choose a country.').nullish(),
        address: allowBlank(textSchema),
        taxNumber: allowBlank(nameSchema),
        siteLat: buildDegreesSchema(90).nullish(),
        siteLng: buildDegreesSchema(180).nullish(),
        siteRadiusM: z
            .int('Enter whole metres.')
            .min(1, 'Enter at least 1 metre.')
            .max(100_000, 'Enter at most 100,000 metres.'),
    },
    updateOnlyFields: {
        lockDate: dateSchema.nullable(),
        // ISO weekdays: Monday is 1 and Sunday is 7.
        workWeek: z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day.').max(7),
    },
    defaults: {
        fiscalStartMonth: 1,
        timeZone: 'UTC',
        siteRadiusM: 200,
        workWeek: MONDAY_TO_FRIDAY,
    },
});
