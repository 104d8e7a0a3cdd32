export const epmAccess = {};
