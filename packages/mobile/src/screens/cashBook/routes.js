export const cashBookRoutes = [];
