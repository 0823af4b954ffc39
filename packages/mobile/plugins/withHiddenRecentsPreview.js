const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';
const STATEMENT = 'if (Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)';

/** Android captures the app switcher's preview before JavaScript can cover the screen, so this turns it off. */
module.exports = function withHiddenRecentsPreview(config) {
  return withMainActivity(config, (activityConfig) => {
    const source = activityConfig.modResults.contents;
    if (!source.includes(ANCHOR)) {
      throw new Error(`MainActivity has no anchor=${ANCHOR}`);
    }
    if (!source.includes(STATEMENT)) {
      activityConfig.modResults.contents = source.replace(ANCHOR, `${ANCHOR}\n    ${STATEMENT}`);
    }
    return activityConfig;
  });
};
