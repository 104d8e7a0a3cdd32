import { determineOnSite } from './siteCheck.js';

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;
const SITE = { siteLat: 23.8103, siteLng: 90.4125, siteRadiusM: 200 };

const buildPosition = (distanceM, accuracyM = 5) => ({
    latitude: SITE.siteLat + distanceM / METRES_PER_DEGREE_OF_LATITUDE,
    longitude: SITE.siteLng,
    accuracyM,
    isMocked: false,
});

test.each([
    [0, 5, 'yes'],
    [199, 20, 'yes'],
    [201, 20, 'no'],
    [50, 100, 'yes'],
    [150, 100, 'unknown'],
    [900, 3000, 'unknown'],
    [20_000, 3000, 'no'],
])('%i m from a 200 m site with accuracy %i m is %s', (distanceM, accuracyM, expectedOnSite) => {
    expect(determineOnSite(buildPosition(distanceM, accuracyM), SITE)).toBe(expectedOnSite);
});

test('0.003° of longitude across the antimeridian at 60° north is within 200 m', () => {
    const site = { siteLat: 60, siteLng: 179.999, siteRadiusM: 200 };

    expect(determineOnSite({ latitude: 60, longitude: -179.998, accuracyM: 5 }, site)).toBe('yes');
});

test('is unknown without a position', () => {
    expect(determineOnSite(null, SITE)).toBe('unknown');
});

test('is unknown for a mocked position', () => {
    expect(determineOnSite({ ...buildPosition(0), isMocked: true }, SITE)).toBe('unknown');
});

test('is unknown without a site', () => {
    expect(determineOnSite(buildPosition(0), { ...SITE, siteLat: null, siteLng: null })).toBe(
        'unknown',
    );
});
