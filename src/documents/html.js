// HTML for PDFs. Android runs scripts in it, so every interpolated value is escaped.

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class HtmlFragment {
    constructor(markup) {
        this.markup = markup;
    }
}

const renderValue = (value) => {
    if (value instanceof HtmlFragment) {
        return value.markup;
    }
    if (Array.isArray(value)) {
        return value.map(renderValue).join('');
    }
    const text = value === false ? '' : String(value ?? '');
    return text.replace(/[&<>"']/g, (character) => ENTITIES[character]);
};

/** A template tag. Nested fragments and arrays of them are kept; null and false render nothing. */
export const html = (strings, ...values) =>
    new HtmlFragment(strings.map((string, index) => string + renderValue(values[index])).join(''));
