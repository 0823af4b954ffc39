/** Opens the Profile tab and presses the row whose name starts with title. */
async function openSetting(app, title) {
  await app.openTab(app.t('profile.title'));
  await app.pressButton(new RegExp(`^${title}`));
}

module.exports = { openSetting };
