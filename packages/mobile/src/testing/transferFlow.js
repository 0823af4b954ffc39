import { buildTransaction } from './builders/account';
import { fillField, pressButton, renderScreen } from './renderApp';

export function buildResolution(overrides) {
  return {
    keyType: 'phone',
    pixKey: '+5566999000142',
    amountCents: null,
    recipient: { id: 'key-1', name: 'Jonas Ribeiro', taxId: '***.482.117-**', institution: 'Porteira' },
    ...overrides,
  };
}

export const PIX_RESPONSES = {
  'GET /pix/recent-recipients': [],
  'POST /pix/resolve': buildResolution(),
  'POST /transfers/preview': { balanceAfterCents: 181_520_55, isFirstPayment: true },
  'POST /transfers': buildTransaction(),
};

/** Opens the review of a Pix of R$2,800.00 to Jonas Ribeiro. */
export async function openPixReview({ responses, ...options } = {}) {
  const app = await renderScreen('TransferAmount', {
    params: { resolution: buildResolution() },
    responses: { ...PIX_RESPONSES, ...responses },
    ...options,
  });
  await fillField('Amount', '2800');
  await pressButton('Review');
  return app;
}
