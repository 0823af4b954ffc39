export const welcomeRoutes = [
  { name: 'Welcome', audiences: ['signedOut'], getComponent: () => require('./WelcomeScreen').WelcomeScreen },
];
