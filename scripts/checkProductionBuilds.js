// Fails if an exported phone bundle or the server binary contains development or test code.
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const BUNDLE_DIRECTORY = path.join(__dirname, '../packages/mobile/dist/_expo/static/js');
const DEVELOPMENT_SOURCE_PATTERN =
  /\/dev\/(app\/|logins)|mobile\/src\/testing\/|react-native-web\/|^porteira\/server\/(dev|.*test)/;

function listBundleSources(platform) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(directory, mapName), 'utf8')).sources;
}

function listServerPackages() {
  return execFileSync('go', ['-C', 'packages/server', 'list', '-deps', './cmd/porteira'], { encoding: 'utf8' })
    .trim()
    .split('\n');
}

const builds = { android: listBundleSources('android'), ios: listBundleSources('ios'), server: listServerPackages() };
for (const [name, sources] of Object.entries(builds)) {
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  console.log(`${name}: sourceCount=${sources.length} developmentSources=[${developmentSources}]`);
  if (developmentSources.length > 0) {
    process.exitCode = 1;
  }
}
