const { existsSync } = require('node:fs');
const path = require('node:path');

/** Adds the variables of the repository's .env, if it exists, to those already set. */
function loadEnvFile() {
  const envPath = path.join(__dirname, '..', '.env');
  if (existsSync(envPath)) {
    process.loadEnvFile(envPath);
  }
}

module.exports = { loadEnvFile };
