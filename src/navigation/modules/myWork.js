export const myWorkModule = { label: 'My work', icon: 'account-outline', sections: [] };
