/** Removes case and Latin accents for search and sorting. The SQL function fold_text matches it. */
export const foldText = (text) =>
    text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();

/** formatCount(1, 'day') is "1 day"; formatCount(2, 'entry', 'entries') is "2 entries". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${count} ${count === 1 ? singular : plural}`;

/** Turns 'taxNumber' or 'on_track' into 'Tax number' or 'On track'. */
export const convertToSentenceCase = (identifier) => {
    const words = identifier
        .replace(/([a-z])([A-Z])/g, '$1 $2')
        .replace(/_/g, ' ')
        .toLowerCase();
    return words.charAt(0).toUpperCase() + words.slice(1);
};
