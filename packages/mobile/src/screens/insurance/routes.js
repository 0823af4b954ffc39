export const insuranceRoutes = [];
