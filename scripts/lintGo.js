// Lints both Go modules with the golangci-lint version that golangci-lint.mod pins.
const { execFileSync, spawnSync } = require('node:child_process');

const MODULE_DIRECTORIES = ['packages/server', 'dev/server'];

const linterPath = execFileSync(
  'go',
  ['-C', 'packages/server', 'tool', '-modfile=golangci-lint.mod', '-n', 'golangci-lint'],
  { encoding: 'utf8' },
).trim();
const statuses = MODULE_DIRECTORIES.map((cwd) => spawnSync(linterPath, ['run'], { cwd, stdio: 'inherit' }).status);
process.exit(statuses.every((status) => status === 0) ? 0 : 1);
