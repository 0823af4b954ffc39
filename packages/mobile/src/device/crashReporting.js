import { addBreadcrumb, captureException } from '@sentry/react-native';

export const crashReporting = {
  reportError: (error) => captureException(error),
  recordNavigation: (routeName) => addBreadcrumb({ category: 'navigation', data: { to: routeName } }),
};
