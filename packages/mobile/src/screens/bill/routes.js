export const billRoutes = [];
