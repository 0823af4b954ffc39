/** Creates a bill of R$1,170.00, due in five days. An empty `payeeName` leaves it unregistered. */
function createBill(dev, options) {
  return dev.sendRequest('POST', '/bills', {
    payeeName: 'Nutrição Campo Bom',
    amountCents: 1_170_00,
    daysUntilDue: 5,
    ...options,
  });
}

/** From Home, types a bill's line and presses Continue. */
async function enterBill(app, digitableLine) {
  const { t } = app;
  await app.pressButton(t('home.shortcuts.pay'));
  await app.fillField(t('bill.line'), digitableLine);
  await app.pressButton(t('common.continue'));
}

module.exports = { createBill, enterBill };
