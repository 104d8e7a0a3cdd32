// Input limits that the app's forms and the API both enforce.

export const MAX_AMOUNT = 9_999_999_999_999;
export const MAX_QUANTITY = 999_999_999;
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 2_000;
export const MAX_RICH_TEXT_LENGTH = 50_000;
export const MAX_LINE_COUNT = 1_000;
export const MAX_TREE_DEPTH = 10;
export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;
