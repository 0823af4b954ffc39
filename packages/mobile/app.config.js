const apiBaseUrl = process.env.API_BASE_URL;
if (!apiBaseUrl?.startsWith('https://')) {
  throw new Error(`API_BASE_URL=${apiBaseUrl} must be the server's https:// address`);
}

// Adds the deployment's address to app.json. Its host is also the passkey domain.
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, associatedDomains: [`webcredentials:${new URL(apiBaseUrl).hostname}`] },
  extra: { apiBaseUrl, sentryDsn: process.env.SENTRY_DSN },
});
