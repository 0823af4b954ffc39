export const consortiumRoutes = [];
