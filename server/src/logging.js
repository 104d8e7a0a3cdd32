// Error messages name user data, so a log holds only an error's type, code and stack frames.

export const describeError = (error) => ({
    type: error.constructor.name,
    code: error.code,
    frames: error.stack
        ?.replace(error.message, '')
        .split('\n')
        .filter((line) => line.startsWith('    at '))
        .map((line) => line.trim()),
});
