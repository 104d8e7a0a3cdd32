export const epmModule = { label: 'Performance', icon: 'target', sections: [] };
