const { readdirSync } = require('node:fs');
const path = require('node:path');

const { createInstance } = require('i18next');

const PACKAGES_DIRECTORY = path.join(__dirname, '../../packages');

function mergeJsonFiles(directory, fileSuffix) {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith(fileSuffix));
  return Object.assign({}, ...fileNames.map((fileName) => require(path.join(directory, fileName))));
}

/** Returns the app's `t` for a language, so that one script can drive the app in either. */
function loadTranslator(language) {
  const translation = mergeJsonFiles(path.join(PACKAGES_DIRECTORY, 'mobile/src/locales', language), '.json');
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** Returns the server's message templates for a language, by ID. */
function loadServerMessages(language) {
  return mergeJsonFiles(path.join(PACKAGES_DIRECTORY, 'server/internal/locale/messages'), `.${language}.json`);
}

module.exports = { loadServerMessages, loadTranslator };
