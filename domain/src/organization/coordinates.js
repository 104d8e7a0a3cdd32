// The site's position as text, in the forms that map apps copy to the clipboard.

const DEGREES = '([-+]?\\d+(?:[.,]\\d+)?)\\s*°?';
const COORDINATES_PATTERN = new RegExp(
    `^\\(?${DEGREES}\\s*([NS])?(?:\\s*[,;]\\s*|\\s+)${DEGREES}\\s*([EW])?\\)?$`,
    'i',
);
// "23,8103" could be one decimal-comma number or two whole ones.
const AMBIGUOUS_PATTERN = /^[-+]?\d+,\d+(,\d+)?$/;

const parseDegrees = (text, hemisphere = '') => {
    const degrees = Number(text.replace(',', '.'));
    return /[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
};

/** Returns { siteLat, siteLng }, or null when `text` is not a position on Earth. */
export const parseCoordinates = (text) => {
    const normalizedText = text.trim().replace(/−/g, '-');
    const match = normalizedText.match(COORDINATES_PATTERN);
    if (!match || AMBIGUOUS_PATTERN.test(normalizedText)) {
        return null;
    }
    const siteLat = parseDegrees(match[1], match[2]);
    const siteLng = parseDegrees(match[3], match[4]);
    return Math.abs(siteLat) <= 90 && Math.abs(siteLng) <= 180 ? { siteLat, siteLng } : null;
};

export const formatCoordinates = ({ siteLat, siteLng }) =>
    siteLat === null ? '' : `${siteLat}, ${siteLng}`;
