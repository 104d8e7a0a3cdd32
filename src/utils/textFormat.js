/** Joins the parts of a subtitle or a caption, and omits falsy ones. */
export const joinDetails = (details) => details.filter(Boolean).join(' · ');
