// Phone numbers are typed as people write them and stored as E.164.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { RuleViolationError } from './errors.js';
import { allowBlank, buildTextSchema } from './fields.js';

export const phoneSchema = allowBlank(buildTextSchema(50));

/** Returns `values` with its `phone`, if it has one, in E.164. `country` is ISO 3166 or null. */
export const normalizePhoneField = (values, country) => {
    if (!values.phone) {
        return values;
    }
    const phoneNumber = parsePhoneNumberFromString(values.phone, country ?? undefined);
    if (!phoneNumber?.isPossible() || phoneNumber.ext) {
        throw new RuleViolationError(
            'invalid_phone',
            `phone "${values.phone}" has no E.164 form for country ${country}`,
            {
                phone: 'Enter the full number without an extension. Start with + for another country.',
            },
        );
    }
    return { ...values, phone: phoneNumber.number };
};

/** Groups the digits of an E.164 number. A pending write's number is shown as it was typed. */
export const formatPhone = (phone) =>
    parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
