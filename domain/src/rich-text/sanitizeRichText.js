// The one HTML sanitizer, shared by the API and the app. It copies no markup from its input: the
// output is rebuilt from allowlisted tag names, without attributes, and from escaped text.
import { Parser } from 'htmlparser2';

const ALLOWED_TAGS = ['p', 'br', 'b', 'i', 'u', 'ul', 'ol', 'li'];
const PARAGRAPH_TAGS = ['div', 'blockquote', 'pre', 'tr', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const OUTPUT_TAGS_BY_INPUT_TAG = new Map([
    ...ALLOWED_TAGS.map((tag) => [tag, tag]),
    ...PARAGRAPH_TAGS.map((tag) => [tag, 'p']),
    ['strong', 'b'],
    ['em', 'i'],
]);

// Removed with their content. Any other unknown tag is removed and its text is kept.
const NON_TEXT_TAGS = ['script', 'style', 'title', 'template', 'iframe', 'object', 'noscript'];

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

const escapeText = (text) => text.replace(/[&<>]/g, (character) => ENTITIES[character]);

export const sanitizeRichText = (html) => {
    const fragments = [];
    let nonTextDepth = 0;

    const parser = new Parser({
        onopentag: (name) => {
            const tag = OUTPUT_TAGS_BY_INPUT_TAG.get(name);
            if (NON_TEXT_TAGS.includes(name)) {
                nonTextDepth += 1;
            } else if (tag && nonTextDepth === 0) {
                fragments.push(`<${tag}>`);
            }
        },
        ontext: (text) => {
            if (nonTextDepth === 0) {
                fragments.push(escapeText(text));
            }
        },
        onclosetag: (name) => {
            const tag = OUTPUT_TAGS_BY_INPUT_TAG.get(name);
            if (NON_TEXT_TAGS.includes(name)) {
                nonTextDepth -= 1;
            } else if (tag && tag !== 'br' && nonTextDepth === 0) {
                fragments.push(`</${tag}>`);
            }
        },
    });
    parser.end(html);
    return fragments.join('');
};
