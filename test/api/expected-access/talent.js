export const talentAccess = {};
