// Runs `go` with the variables of .env.
const { spawnSync } = require('node:child_process');

const { loadEnvFile } = require('./loadEnvFile');

loadEnvFile();
const { status, error } = spawnSync('go', process.argv.slice(2), { stdio: 'inherit' });
if (error) {
  console.error(`Cannot run go (${error.code}): install Go 1.26 and add it to PATH.`);
}
process.exit(status ?? 1);
