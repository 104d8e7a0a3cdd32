// File names that are valid on every platform.

// A name has at most 255 bytes, and a code point takes up to 4.
const MAX_STEM_LENGTH = 60;
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|%#\s]+/g;

export const buildFileName = (title, extension) => {
    const stem = title.replace(RESERVED_CHARACTER_PATTERN, ' ').replace(/^[. ]+/, '');
    return `${[...stem].slice(0, MAX_STEM_LENGTH).join('').trim() || 'File'}.${extension}`;
};
