import fc from 'fast-check';

import { richTextSchema } from '../fields.js';
import { convertToPlainText, parseRichText } from './parseRichText.js';
import { sanitizeRichText } from './sanitizeRichText.js';

const ALLOWED_TAG_PATTERN = /<\/?(p|br|b|i|u|ul|ol|li)>/g;

describe('sanitizeRichText', () => {
    test("keeps the editor's markup", () => {
        const html = '<p><b>A</b> &amp; <i>B</i><br><u>C</u></p><ol><li>D</li></ol>';

        expect(sanitizeRichText(html)).toBe(html);
    });

    test.each([
        ['<p>Hi<script>alert(1)</script></p>', '<p>Hi</p>'],
        ['<p onclick="alert(1)" style="color:red">Hi</p>', '<p>Hi</p>'],
        ['<a href="javascript:alert(1)">Hi</a>', 'Hi'],
        ['Hi<img src=x onerror=alert(1)>', 'Hi'],
        ['&lt;script&gt;', '&lt;script&gt;'],
        ['<div><strong>A</strong><em>B</em></div>', '<p><b>A</b><i>B</i></p>'],
    ])('turns %s into %s', (html, expectedHtml) => {
        expect(sanitizeRichText(html)).toBe(expectedHtml);
    });

    test('outputs no angle bracket outside an allowlisted tag', () => {
        const tokens = ['<', '>', '</', '<!--', '"', ' a=', 'p', 'b', 'svg', 'script', '&lt;'];
        const htmlArbitrary = fc.string({ unit: fc.constantFrom(...tokens), maxLength: 30 });

        fc.assert(
            fc.property(htmlArbitrary, (html) => {
                expect(sanitizeRichText(html).replace(ALLOWED_TAG_PATTERN, '')).not.toMatch(/[<>]/);
            }),
            { seed: 1, numRuns: 1000 },
        );
    });
});

describe('parseRichText', () => {
    test('combines nested formats', () => {
        const [{ spans }] = parseRichText('<b>A<i>B</i></b>C');

        expect(spans).toMatchObject([
            { text: 'A', isBold: true, isItalic: false },
            { text: 'B', isBold: true, isItalic: true },
            { text: 'C', isBold: false, isItalic: false },
        ]);
    });

    test('resumes numbering after a nested list', () => {
        const blocks = parseRichText('<ol><li>A<ul><li>B</li></ul></li><li><p>C</p></li></ol>');

        expect(blocks).toMatchObject([
            { listDepth: 1, marker: '1.' },
            { listDepth: 2, marker: '•' },
            { listDepth: 1, marker: '2.' },
        ]);
    });
});

test('convertToPlainText returns a line per block, with entities decoded', () => {
    expect(convertToPlainText('<p>A &amp; B<br></p><ul><li>C</li></ul>')).toBe('A & B\n• C');
});

test.each(['', '<p>&nbsp;<br></p>', '<script>alert(1)</script>'])(
    'richTextSchema rejects %j as blank',
    (html) => {
        expect(richTextSchema.safeParse(html).error.issues[0].message).toBe('Write a note.');
    },
);
