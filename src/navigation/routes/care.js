export const careRoutes = [];
