// Phone numbers are typed as people write them and stored as E.164.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { RuleViolationError } from './errors.js';
import { allowBlank, buildTextSchema } from './fields.js';

export const phoneSchema = allowBlank(buildTextSchema(50));

/** Returns the RuleViolationError of a `phone` without an E.164 form. `country` is ISO 3166 or null. */
export const findPhoneViolation = ({ phone }, country) => {
    if (!phone) {
        return null;
    }
    const phoneNumber = parsePhoneNumberFromString(phone, country ?? undefined);
    if (phoneNumber?.isPossible() && !phoneNumber.ext) {
        return null;
    }
    return new RuleViolationError(
        'invalid_phone',
        `phone "${phone}" has no E.164 form for country ${country}`,
        { phone: 'Enter the full number without an extension. Start with + for another country.' },
    );
};

/** Returns `values` with its `phone`, if it has one, in E.164. */
export const normalizePhoneField = (values, country) => {
    const violation = findPhoneViolation(values, country);
    if (violation) {
        throw violation;
    }
    return values.phone
        ? {
              ...values,
              phone: parsePhoneNumberFromString(values.phone, country ?? undefined).number,
          }
        : values;
};

/** Groups the digits of an E.164 number. A pending write's number is shown as it was typed. */
export const formatPhone = (phone) =>
    parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
