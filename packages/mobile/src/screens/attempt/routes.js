export const attemptRoutes = [{ name: 'Attempt', getComponent: () => require('./AttemptScreen').AttemptScreen }];
