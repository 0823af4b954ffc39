// Tests both Go modules with the variables of .env.
const { runGo } = require('./runGo');

const statuses = ['packages/server', 'dev/server'].map((directory) =>
  runGo(['-C', directory, 'test', '-p', '4', './...']),
);
if (!process.env.REDIS_URL) {
  console.log(
    'Skipped the worker tests and the fault run: set REDIS_URL, such as redis://127.0.0.1:6379, to run them.',
  );
}
process.exit(Math.max(...statuses));
