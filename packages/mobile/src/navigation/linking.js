import { getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';

import { routes, tabRoutes } from './routes';
import { requestLink } from '../stores/linkStore';

// A path parameter becomes part of an API address, so it may hold only an ID or a word.
const SAFE_PATH_PATTERN = /^[\w/-]*$/;

function listPaths(routeDefinitions) {
  return Object.fromEntries(
    routeDefinitions.filter((route) => route.path !== undefined).map((route) => [route.name, route.path]),
  );
}

/** Builds the deep link configuration. A link names a screen; its query is ignored, so it fills in no form. */
export function buildLinking(audience = 'accountHolder') {
  return {
    prefixes: [createURL('/'), createURL('')],
    config: {
      // Back from a linked screen leads to this one.
      initialRouteName: audience === 'applicant' ? 'Application' : 'Tabs',
      screens: { Tabs: { screens: listPaths(tabRoutes) }, ...listPaths(routes.filter((route) => !route.tab)) },
    },
    getStateFromPath(link, config) {
      const [path] = link.split(/[?#]/);
      return SAFE_PATH_PATTERN.test(path) ? getStateFromPath(path, config) : undefined;
    },
  };
}

function recordDeepLink(url) {
  const link = url?.match(/^porteira:\/+(.+)/)?.[1];
  const linking = buildLinking();
  if (link && linking.getStateFromPath(link, linking.config)) {
    requestLink(link);
  }
}

/** Remembers each valid deep link, so that it survives a sign-in. Returns a function that stops watching. */
export function watchDeepLinks() {
  Linking.getInitialURL().then(recordDeepLink);
  const subscription = Linking.addEventListener('url', ({ url }) => recordDeepLink(url));
  return () => subscription.remove();
}
