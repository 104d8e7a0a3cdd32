// Flattens HTML into paragraphs of formatted text, for display without a WebView.
import { Parser } from 'htmlparser2';

import { sanitizeRichText } from './sanitizeRichText.js';

const LIST_TAGS = ['ul', 'ol'];

const getBlockText = ({ spans }) => spans.map(({ text }) => text).join('');

const getListMarker = (list) => (list.tag === 'ol' ? `${list.itemCount}.` : '•');

/**
 * Returns [{ listDepth, marker, spans }], without blank blocks. `marker` is a list item's bullet or
 * number, and otherwise null. A span is { text, isBold, isItalic, isUnderlined }.
 */
export const parseRichText = (html) => {
    const blocks = [];
    const openLists = [];
    const formatDepths = { b: 0, i: 0, u: 0 };
    let spans = [];
    let marker = null;

    const addSpan = (text) =>
        spans.push({
            text,
            isBold: formatDepths.b > 0,
            isItalic: formatDepths.i > 0,
            isUnderlined: formatDepths.u > 0,
        });

    const endBlock = () => {
        // As in a browser, a <br> at the end of a block adds no line.
        if (spans.at(-1)?.text === '\n') {
            spans.pop();
        }
        if (getBlockText({ spans }).trim() !== '') {
            blocks.push({ listDepth: openLists.length, marker, spans });
            marker = null;
        }
        spans = [];
    };

    const openBlock = (tag) => {
        endBlock();
        const list = openLists.at(-1);
        if (LIST_TAGS.includes(tag)) {
            openLists.push({ tag, itemCount: 0 });
        } else if (tag === 'li' && list) {
            list.itemCount += 1;
            marker = getListMarker(list);
        }
    };

    const closeBlock = (tag) => {
        endBlock();
        if (LIST_TAGS.includes(tag)) {
            openLists.pop();
            marker = null;
        }
    };

    const parser = new Parser({
        onopentag: (tag) => {
            if (tag in formatDepths) {
                formatDepths[tag] += 1;
            } else if (tag === 'br') {
                addSpan('\n');
            } else {
                openBlock(tag);
            }
        },
        ontext: addSpan,
        onclosetag: (tag) => {
            if (tag in formatDepths) {
                formatDepths[tag] -= 1;
            } else if (tag !== 'br') {
                closeBlock(tag);
            }
        },
        onend: endBlock,
    });
    parser.end(sanitizeRichText(html));
    return blocks;
};

/** Returns one line for each paragraph or list item of `html`. */
export const convertToPlainText = (html) =>
    parseRichText(html)
        .map((block) => [block.marker, getBlockText(block).trim()].filter(Boolean).join(' '))
        .join('\n');
