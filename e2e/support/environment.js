const { existsSync } = require('node:fs');
const path = require('node:path');

const { loadEnvFile } = require('../../scripts/loadEnvFile');

loadEnvFile();

const API_PORT = Number(process.env.E2E_PORT ?? 8180);
const APP_PORT = API_PORT + 1;

function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    names.map((name) => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
  }
  return chromiumPath;
}

module.exports = {
  API_PORT,
  APP_PORT,
  API_URL: `http://localhost:${API_PORT}`,
  APP_URL: `http://localhost:${APP_PORT}`,
  findChromium,
};
