// Error messages name user data, so a log holds only an error's type, code and stack frames.

const STACK_FRAME_PATTERN = /^ {4}at .+:\d+:\d+\)?$/;

export const describeError = (error) => ({
    type: error.constructor.name,
    code: error.code,
    frames: error.stack
        ?.replace(error.message, '')
        .split('\n')
        .filter((line) => STACK_FRAME_PATTERN.test(line))
        .map((line) => line.trim()),
});
