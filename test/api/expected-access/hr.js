export const hrAccess = {};
