import Config from 'react-native-config';

import { readConfig } from './config';

jest.mock('react-native-config', () => ({}));

const setRegionalSettings = (settings) =>
    jest
        .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
        .mockReturnValue({ locale: 'en-BD', timeZone: 'Asia/Dhaka', ...settings });

beforeEach(() => {
    Config.API_URL = 'https://api.example.com';
});
afterEach(() => jest.restoreAllMocks());

test('removes a trailing slash from API_URL', () => {
    Config.API_URL = 'https://api.example.com/';

    expect(readConfig().apiUrl).toBe('https://api.example.com');
});

test('throws an error that names API_URL when it is missing', () => {
    delete Config.API_URL;

    expect(readConfig).toThrow(/API_URL .* is undefined/);
});

test('accepts an http API_URL in a debug build', () => {
    Config.API_URL = 'http://127.0.0.1:3000';

    expect(readConfig().apiUrl).toBe('http://127.0.0.1:3000');
});

test('rejects an http API_URL in a release build', () => {
    jest.replaceProperty(globalThis, '__DEV__', false);
    Config.API_URL = 'http://api.example.com';

    expect(readConfig).toThrow('API_URL must start with https://, but');
});

test.each([
    ['en-BD', 'BD'],
    ['zh-Hans-CN', 'CN'],
    ['th-TH-u-ca-buddhist', 'TH'],
    ['en', undefined],
])('reads the region of locale %s as %s', (locale, expectedRegion) => {
    setRegionalSettings({ locale });

    expect(readConfig().region).toBe(expectedRegion);
});

test.each([
    ['Asia/Dhaka', 'Asia/Dhaka'],
    ['GMT+06:00', 'UTC'],
])('reads the time zone %s as %s', (timeZone, expectedTimeZone) => {
    setRegionalSettings({ timeZone });

    expect(readConfig().timeZone).toBe(expectedTimeZone);
});
