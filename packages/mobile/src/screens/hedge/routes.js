export const hedgeRoutes = [];
