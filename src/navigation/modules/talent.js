export const talentModule = { label: 'Talent', icon: 'school-outline', sections: [] };
