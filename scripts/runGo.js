const { spawnSync } = require('node:child_process');

const { loadEnvFile } = require('./loadEnvFile');

/** Runs `go` with the variables of .env, and returns its exit status. */
function runGo(goArguments) {
  loadEnvFile();
  const { status, error } = spawnSync('go', goArguments, { stdio: 'inherit' });
  if (error) {
    console.error(`Cannot run go (${error.code}): install Go 1.26 and add it to PATH.`);
  }
  return status ?? 1;
}

if (require.main === module) {
  process.exit(runGo(process.argv.slice(2)));
}

module.exports = { runGo };
