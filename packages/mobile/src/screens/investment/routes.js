export const investmentRoutes = [];
