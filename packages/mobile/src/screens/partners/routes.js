import { listPartners } from '../../services/api/partners';

export const partnersRoutes = [
  {
    name: 'Partners',
    path: 'partners',
    audiences: ['applicant', 'accountHolder'],
    prefetch: { partners: listPartners },
    getComponent: () => require('./PartnersScreen').PartnersScreen,
  },
];
