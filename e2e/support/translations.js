const { readdirSync } = require('node:fs');
const path = require('node:path');

const { createInstance } = require('i18next');

const LOCALES_DIRECTORY = path.join(__dirname, '../../packages/mobile/src/locales');

/** Returns the app's `t` for a language, so that one script can drive the app in either. */
function loadTranslator(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  const translation = Object.assign({}, ...fileNames.map((fileName) => require(path.join(directory, fileName))));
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

module.exports = { loadTranslator };
