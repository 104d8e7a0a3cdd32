/** Removes case and Latin accents for search and sorting. The SQL function fold_text matches it. */
export const foldText = (text) =>
    text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();

/** formatCount(1, 'day') is "1 day"; formatCount(2, 'entry', 'entries') is "2 entries". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${count} ${count === 1 ? singular : plural}`;
