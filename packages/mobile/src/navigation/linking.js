import { getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { routes, tabRoutes } from './routes';

// A path parameter becomes part of an API address, so it may hold only an ID or a word.
const SAFE_PATH_PATTERN = /^[\w/-]*$/;

function listPaths(routeDefinitions) {
  return Object.fromEntries(
    routeDefinitions.filter((route) => route.path !== undefined).map((route) => [route.name, route.path]),
  );
}

/** Builds the deep link configuration. A link names a screen; its query is ignored, so it fills in no form. */
export function buildLinking() {
  return {
    prefixes: [createURL('/'), createURL('')],
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: listPaths(tabRoutes) }, ...listPaths(routes.filter((route) => !route.tab)) },
    },
    getStateFromPath(link, config) {
      const [path] = link.split(/[?#]/);
      return SAFE_PATH_PATTERN.test(path) ? getStateFromPath(path, config) : undefined;
    },
  };
}
