/** From Receive, fills in a new charge. */
async function fillCharge(app, amount, description) {
  const { t } = app;
  await app.pressButton(t('charges.create'));
  await app.fillField(t('common.amount'), amount);
  await app.fillField(t('transfer.description'), description);
}

/** Returns the code in the last e-mail that the development server printed for `address`. */
async function readEmailCode(dev, address) {
  const { body } = await dev.sendRequest('GET', `/mail/${address}`);
  return body.match(/\d{6}/)[0];
}

/** Fills in the back-office form for a wire of R$86,400.00 from Frigorífico Vale Azul. */
async function fillIncomingCredit(backOffice, recipient) {
  const { messages } = backOffice;
  await backOffice.openPath('/credits/new');
  await backOffice.selectOption(messages['backoffice.clearing.method'], messages['backoffice.credits.kind.ted_in']);
  await backOffice.fillField(messages['backoffice.credits.reference'], `STR${Date.now()}`);
  await backOffice.fillField(messages['backoffice.credits.recipient'], recipient);
  await backOffice.fillField(messages['backoffice.amount'], '86.400,00');
  await backOffice.fillField(messages['backoffice.credits.payer_name'], 'Frigorífico Vale Azul');
  await backOffice.fillField(messages['backoffice.credits.payer_tax_id'], '12.345.678/0001-95');
  await backOffice.fillField(messages['backoffice.credits.payer_bank'], '001');
}

module.exports = { fillCharge, fillIncomingCredit, readEmailCode };
