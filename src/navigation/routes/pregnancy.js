export const pregnancyRoutes = [];
