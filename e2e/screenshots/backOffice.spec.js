const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('back office entry', async ({ backOffice }) => {
  await backOffice.openPath('/sign-in');
  await captureScreen(backOffice.page, 'backoffice-sign-in');
  for (const loginId of ['operator', 'advisor']) {
    await backOffice.signIn(loginId);
    await captureScreen(backOffice.page, `backoffice-dashboard-${loginId}`);
  }
  await backOffice.openPath('/staff');
  await captureScreen(backOffice.page, 'backoffice-forbidden');
});

test('staff administration', async ({ backOffice }) => {
  const { messages, page } = backOffice;
  await backOffice.signIn('administrator');
  await backOffice.openPath('/staff');
  await backOffice.fillField(messages['backoffice.name'], 'Lívia Amaral');
  await backOffice.submitForm(messages['backoffice.staff.create_link']);
  await captureScreen(page, 'backoffice-staff');
  await backOffice.fillField(messages['backoffice.staff.email'], `livia.${Date.now()}@porteira.example`);
  await backOffice.selectOption(messages['backoffice.staff.role'], messages['backoffice.role.advisor']);
  await backOffice.submitForm(messages['backoffice.staff.create_link']);
  await backOffice.openPath('/audit-log');
  await captureScreen(page, 'backoffice-audit-log');
});
