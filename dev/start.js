// Starts a development API (`devserver` or `fakeapi`) and Expo. When one stops, so does the other.
const path = require('node:path');

const { concurrently } = require('concurrently');

const { loadEnvFile } = require('../scripts/loadEnvFile');

loadEnvFile();
const serverCommand = process.argv[2];

console.log(`
  Browser      http://localhost:8081
  Phone        Install a development build once (npm run android -w dev/app, or ios), start with
               DEV_HOST=0.0.0.0 npm run dev, and open Porteira Dev on the same network.
               See docs/phone.md.
  Test logins  dev/logins.json, also listed beside the app in a wide browser window
  Stop         Ctrl-C
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      prefixColor: 'yellow',
      command: `go run ./cmd/${serverCommand}`,
      cwd: path.join(__dirname, 'server'),
    },
    {
      name: 'app',
      prefixColor: 'cyan',
      command: 'expo start --dev-client --port 8081',
      cwd: path.join(__dirname, 'app'),
      // The project uses no Expo service, so the CLI need not contact one.
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: process.env.PORT ?? '8080' },
    },
  ],
  { killOthersOn: ['success', 'failure'] },
);
result.catch(() => (process.exitCode = 1));
