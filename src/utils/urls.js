/** Sorts the parameters and omits empty ones, so that equal queries give equal URLs. */
export const buildUrl = (path, query = {}) => {
    const parameters = Object.entries(query)
        .filter(([, value]) => value !== undefined && value !== '')
        .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
        .sort();
    return parameters.length > 0 ? `${path}?${parameters.join('&')}` : path;
};
