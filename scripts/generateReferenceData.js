// Writes the server's bank and municipality lists from the library that the app uses.
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const { getBanks, getMunicipalities } = require('@brazilian-utils/brazilian-utils');

const OUTPUT_DIRECTORY = path.join(__dirname, '../packages/server/internal/referencedata');

function writeList(fileName, items) {
  const lines = items.map((item) => JSON.stringify(item)).sort();
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `[\n${lines.join(',\n')}\n]\n`);
}

writeList('banks.gen.json', getBanks());
writeList('municipalities.gen.json', getMunicipalities());
