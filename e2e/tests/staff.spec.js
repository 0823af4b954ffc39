const { expect, test } = require('../support/fixtures');

test('an invited member signs in with the passkey that they enrolled', async ({ backOffice }) => {
  const { page } = backOffice;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await backOffice.signIn('administrator');
  await backOffice.openSection('Staff');
  await backOffice.fillField('Name', 'Lívia Amaral');
  await backOffice.fillField('E-mail', 'livia@porteira.example');
  await backOffice.selectOption('Role', 'Advisor');
  await backOffice.submitForm('Create invitation link');
  await page.goto(await backOffice.getText(/\/enrol\//).textContent());
  await backOffice.submitForm('Create passkey');
  await backOffice.submitForm('Sign out');

  await backOffice.submitForm('Sign in with passkey');

  await expect(page.getByRole('banner')).toContainText('Lívia Amaral');
});
