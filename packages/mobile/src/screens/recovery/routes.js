export const recoveryRoutes = [
  { name: 'Recovery', audiences: ['signedOut'], getComponent: () => require('./RecoveryScreen').RecoveryScreen },
  {
    name: 'PendingRecoveries',
    path: 'recovery-requests',
    getComponent: () => require('./PendingRecoveriesScreen').PendingRecoveriesScreen,
  },
];
