export const applicationRoutes = [];
