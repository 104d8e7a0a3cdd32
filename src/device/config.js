// The build's configuration, which react-native-config compiles in from .env, and the device's
// regional settings.
import Config from 'react-native-config';

import { findTimeZoneName } from '@firmstead/domain/timeZones';
import { version } from '../../package.json';
import { NETWORK_TIMING } from '../config/network';

// The region subtag of a locale such as en-BD or zh-Hans-CN. Hermes has no Intl.Locale.
const REGION_PATTERN = /[-_]([A-Z]{2})\b/;

const parseApiUrl = (apiUrl) => {
    const allowedPrefixes = __DEV__ ? ['https://', 'http://'] : ['https://'];
    if (!allowedPrefixes.some((prefix) => apiUrl?.startsWith(prefix))) {
        throw new Error(
            `API_URL must start with ${allowedPrefixes.join(' or ')}, but is ${JSON.stringify(apiUrl)}: set it in .env and rebuild`,
        );
    }
    return apiUrl.replace(/\/+$/, '');
};

export const readConfig = () => {
    const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return {
        apiUrl: parseApiUrl(Config.API_URL),
        sentryDsn: Config.SENTRY_DSN,
        appVersion: version,
        region: locale.match(REGION_PATTERN)?.[1],
        // A device can report an offset such as GMT+06:00, which is no IANA name.
        timeZone: findTimeZoneName(timeZone) ?? 'UTC',
        ...NETWORK_TIMING,
    };
};
