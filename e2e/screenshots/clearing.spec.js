const { test } = require('../support/fixtures');
const { fillIncomingCredit } = require('../support/receiveFlow');
const { captureScreen } = require('../support/screenshots');

test.beforeEach(({ backOffice }) => backOffice.signIn('operator'));

test('incoming credits', async ({ backOffice }) => {
  const { messages, page } = backOffice;
  await backOffice.openPath('/credits');
  await captureScreen(page, 'backoffice-payments-credits');
  await backOffice.openLink('Marta Albuquerque');
  await captureScreen(page, 'backoffice-payments-credit');
  await fillIncomingCredit(backOffice, '999999-9');
  await backOffice.submitForm(messages['backoffice.settlement_review.submit']);
  await captureScreen(page, 'backoffice-payments-credit-form');
});

test('clearing batches', async ({ backOffice }) => {
  const { messages, page } = backOffice;
  await backOffice.openPath('/clearing/items');
  await captureScreen(page, 'backoffice-payments-item-search');
  await backOffice.openPath('/clearing');
  await captureScreen(page, 'backoffice-payments-clearing');
  await backOffice.openLink(messages['backoffice.clearing.batch_name'].replace('{{.number}}', '12'));
  await captureScreen(page, 'backoffice-payments-batch');
  await backOffice.openLink('Sementes Horizonte');
  await captureScreen(page, 'backoffice-payments-item');
});

test('returns', async ({ backOffice }) => {
  await backOffice.openPath('/returns');
  await captureScreen(backOffice.page, 'backoffice-payments-returns');
  await backOffice.openLink('Terminal Porto das Águas');
  await captureScreen(backOffice.page, 'backoffice-payments-return');
});
