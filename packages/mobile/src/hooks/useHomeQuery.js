import { useCachedQuery } from './useCachedQuery';
import { getHome } from '../services/api/home';
import { updateSessionCustomer } from '../stores/sessionStore';

async function fetchHome() {
  const home = await getHome();
  await updateSessionCustomer(home.customer);
  return home;
}

/** The Home summary. Any screen that shows the balance reads it from here. */
export function useHomeQuery(options) {
  return useCachedQuery('home', fetchHome, options);
}
