import * as z from 'zod';

import { parseRequestInput } from './requestInput.js';

const parseFileName = (originalname) => {
    const route = { method: 'POST', schema: z.object({ file: z.object({ name: z.string() }) }) };
    return parseRequestInput({ route, request: { file: { originalname } } }).file.name;
};

test('decodes a file name that React Native percent-encoded', () => {
    expect(parseFileName(encodeURIComponent('মূসক return.pdf'))).toBe('মূসক return.pdf');
});

test('keeps a bare percent sign in a file name', () => {
    expect(parseFileName('মূসক 15%.pdf')).toBe('মূসক 15%.pdf');
});
