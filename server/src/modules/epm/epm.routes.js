export const epmRoutes = [];
