export const onboardingRoutes = [
  { name: 'Onboarding', audiences: ['signedOut'], getComponent: () => require('./OnboardingScreen').OnboardingScreen },
];
