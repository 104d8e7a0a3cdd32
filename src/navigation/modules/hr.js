export const hrModule = { label: 'HR', icon: 'account-group-outline', sections: [] };
