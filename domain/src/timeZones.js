// Converts between instants and an organization's local time. moment-timezone bundles the IANA
// database; Intl is not used because Hermes on iOS rejects valid names such as Asia/Kolkata.
import moment from 'moment-timezone';

/** Returns the IANA spelling of `name`, or null when no such time zone exists. */
export const findTimeZoneName = (name) =>
    moment.tz.names().find((zoneName) => zoneName.toLowerCase() === name.toLowerCase()) ?? null;

/** Returns the zones that countries use today, without aliases. */
export const listTimeZoneNames = () => {
    const names = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
    return [...new Set(names), 'UTC'].sort();
};

/** `instant` is a Date or an ISO 8601 timestamp. Returns 'YYYY-MM-DD'. */
export const getLocalDate = (instant, timeZone) =>
    moment.tz(new Date(instant), timeZone).format('YYYY-MM-DD');

/** Returns 'HH:mm'. */
export const getLocalTime = (instant, timeZone) =>
    moment.tz(new Date(instant), timeZone).format('HH:mm');

/** Returns the ISO 8601 timestamp of `date` at `time` ('HH:mm') in `timeZone`. */
export const buildTimestamp = (date, time, timeZone) =>
    moment.tz(`${date}T${time}`, timeZone).toISOString();
