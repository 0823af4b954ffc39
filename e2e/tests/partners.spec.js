const { expect, test } = require('../support/fixtures');

test('a partner that an operator adds is found by kind and region', async ({ app, backOffice, dev }) => {
  await backOffice.signIn('operator');
  await backOffice.openSection('Partners');
  await backOffice.fillField('Name', 'Criadores do Alto Purus');
  await backOffice.selectOption('Kind', 'Association');
  await backOffice.selectOption('Region', 'Acre');
  await backOffice.fillField('Website', 'altopurus.example.com');
  await backOffice.submitForm('Add partner');
  await app.signIn(await dev.createCustomer());
  await app.restartApp('partners');

  await app.chooseOption('Associations');
  await app.pressButton('All regions');
  await app.chooseOption('Acre');

  await expect(app.page.getByRole('link')).toHaveText([/Criadores do Alto Purus/]);
});

test('a partner opens its website', async ({ app, context, dev }) => {
  await context.route('https://tresporteiras.example.com/**', (route) => route.fulfill({ body: 'Leilões' }));
  await app.signIn(await dev.createCustomer());
  await app.restartApp('partners');
  const website = context.waitForEvent('page');

  await app.getControl('link', /Leilões Três Porteiras/).click();

  await expect(await website).toHaveURL('https://tresporteiras.example.com/');
});
