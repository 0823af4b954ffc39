const productionConfig = require('@porteira/mobile/app.json');

// Asset paths in app.json are relative to the mobile workspace.
const { expo } = JSON.parse(JSON.stringify(productionConfig).replaceAll('./assets/', '../../packages/mobile/assets/'));

module.exports = {
  ...expo,
  name: 'Porteira Dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
  web: { name: expo.name, favicon: expo.icon, output: 'single' },
};
