export const partnersRoutes = [];
