/** Ends a detail that another follows. Its no-break space keeps the dot off the start of a line. */
export const DETAIL_SEPARATOR = '\u00A0·';

/** Joins the parts of a subtitle or a caption, and omits falsy ones. */
export const joinDetails = (details) => details.filter(Boolean).join(`${DETAIL_SEPARATOR} `);
