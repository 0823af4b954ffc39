import { getProfile } from '../../services/api/profile';

export const profileRoutes = [
  {
    name: 'Profile',
    path: 'profile',
    tab: { icon: 'person-outline', labelKey: 'profile.title' },
    prefetch: { profile: getProfile },
    getComponent: () => require('./ProfileScreen').ProfileScreen,
  },
  {
    name: 'PersonalData',
    path: 'profile/personal-data',
    getComponent: () => require('./PersonalDataScreen').PersonalDataScreen,
  },
  { name: 'PhoneChange', getComponent: () => require('./PhoneChangeScreen').PhoneChangeScreen },
  {
    name: 'NightLimit',
    path: 'profile/night-limit',
    getComponent: () => require('./NightLimitScreen').NightLimitScreen,
  },
  { name: 'NightLimitChange', getComponent: () => require('./NightLimitChangeScreen').NightLimitChangeScreen },
  {
    name: 'PasskeyList',
    path: 'profile/passkeys',
    getComponent: () => require('./PasskeyListScreen').PasskeyListScreen,
  },
  { name: 'NewPasskey', getComponent: () => require('./NewPasskeyScreen').NewPasskeyScreen },
  { name: 'DeviceList', path: 'profile/devices', getComponent: () => require('./DeviceListScreen').DeviceListScreen },
];
