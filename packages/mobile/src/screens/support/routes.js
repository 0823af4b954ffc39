import { fetchThread, THREAD_KEY } from './threadQuery';

export const supportRoutes = [
  {
    name: 'Support',
    path: 'support',
    audiences: ['applicant', 'accountHolder'],
    prefetch: { [THREAD_KEY]: fetchThread },
    getComponent: () => require('./SupportScreen').SupportScreen,
  },
];
