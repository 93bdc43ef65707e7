export const askRoutes = [];
