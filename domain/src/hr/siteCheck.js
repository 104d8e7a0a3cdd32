// Reduces the device's position to yes, no or unknown. Nothing else about it leaves this function.

const EARTH_RADIUS_M = 6_371_000;

// An error of at most this share of the site radius is precise enough even at the boundary.
const NEGLIGIBLE_ERROR_RATIO = 0.25;

const convertToRadians = (degrees) => (degrees * Math.PI) / 180;

const calculateHaversine = (degrees) => Math.sin(convertToRadians(degrees) / 2) ** 2;

const calculateDistanceM = ({ latitude, longitude }, { siteLat, siteLng }) => {
    const haversine =
        calculateHaversine(latitude - siteLat) +
        Math.cos(convertToRadians(latitude)) *
            Math.cos(convertToRadians(siteLat)) *
            calculateHaversine(longitude - siteLng);
    return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
};

export const hasSite = ({ siteLat }) => Number.isFinite(siteLat);

/** `position` is { latitude, longitude, accuracyM, isMocked }, or null if denied or timed out. */
export const determineOnSite = (position, site) => {
    if (!hasSite(site) || !position || position.isMocked) {
        return 'unknown';
    }
    const distanceM = calculateDistanceM(position, site);
    const toleratedErrorM = Math.max(
        Math.abs(distanceM - site.siteRadiusM),
        site.siteRadiusM * NEGLIGIBLE_ERROR_RATIO,
    );
    if (position.accuracyM > toleratedErrorM) {
        return 'unknown';
    }
    return distanceM <= site.siteRadiusM ? 'yes' : 'no';
};
