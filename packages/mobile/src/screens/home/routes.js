export const homeRoutes = [
  {
    name: 'Home',
    path: '',
    tab: { icon: 'home-outline', labelKey: 'home.tab' },
    getComponent: () => require('./HomeScreen').HomeScreen,
  },
];
