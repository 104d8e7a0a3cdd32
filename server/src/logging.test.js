import { describeError } from './logging.js';

test('omits a message whose lines look like stack frames', () => {
    const error = new Error('invalid salary\n    at 6200000 (row:1:2)');

    expect(JSON.stringify(describeError(error))).not.toContain('6200000');
});

test('keeps the type, the code and the stack frames', () => {
    const error = Object.assign(new RangeError('too large'), { code: '22003' });

    expect(describeError(error)).toEqual({
        type: 'RangeError',
        code: '22003',
        frames: expect.arrayContaining([expect.stringContaining('logging.test.js')]),
    });
});
