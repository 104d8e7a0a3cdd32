import { buildFileName } from './fileNames.js';

test('removes path separators and leading dots', () => {
    expect(buildFileName('../A/B: returns', 'pdf')).toBe('A B returns.pdf');
});

test('limits a name of 4-byte characters to 255 bytes', () => {
    expect(Buffer.byteLength(buildFileName('🧾'.repeat(200), 'pdf'))).toBeLessThanOrEqual(255);
});

test('uses a default stem when every character is reserved', () => {
    expect(buildFileName('???', 'csv')).toBe('File.csv');
});
