const apiBaseUrl = process.env.API_BASE_URL;
if (!apiBaseUrl?.startsWith('https://')) {
  throw new Error(`API_BASE_URL=${apiBaseUrl} must be the server's https:// address`);
}

const sentryDsn = process.env.SENTRY_DSN;
// The plugin uploads source maps during a native build, which then needs SENTRY_AUTH_TOKEN.
const sentryPlugin = [
  '@sentry/react-native/expo',
  { url: process.env.SENTRY_URL, organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
];

// Adds the deployment's settings to app.json. The API's host is also the passkey domain.
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, associatedDomains: [`webcredentials:${new URL(apiBaseUrl).hostname}`] },
  plugins: sentryDsn ? [...config.plugins, sentryPlugin] : config.plugins,
  extra: { apiBaseUrl, sentryDsn },
});
