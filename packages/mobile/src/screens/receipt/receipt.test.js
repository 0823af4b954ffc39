import { screen } from '@testing-library/react-native';

import { buildTransaction } from '../../testing/builders/account';
import { buildRefusal, NO_RESPONSE } from '../../testing/fakeApi';
import { pressButton, renderScreen } from '../../testing/renderApp';

const TRANSACTION_ID = buildTransaction().id;

function openReceipt(response = buildTransaction(), options) {
  return renderScreen('Receipt', {
    params: { transactionId: TRANSACTION_ID },
    responses: { [`GET /transactions/${TRANSACTION_ID}`]: response },
    ...options,
  });
}

test.each([
  ['Pix received', { kind: 'pix_in', amountCents: 1_00 }],
  ['Investment credit', { kind: 'investment', amountCents: 1_00 }],
  ['Wire scheduled', { kind: 'ted_out', status: 'pending', executeAt: '2027-01-11T09:30:00Z' }],
  ['Payment reversed', { status: 'reversed' }],
  ['Refund received', { amountCents: 1_00, reversedTransactionId: 'original' }],
])('titles a transaction "%s"', async (expected, overrides) => {
  await openReceipt(buildTransaction(overrides));

  expect(screen.getByRole('heading', { name: expected })).toBeVisible();
});

test('shows the fields that a Pix receipt requires', async () => {
  await openReceipt();

  const expectedTexts = [
    'Marta Albuquerque',
    '•••.456.789-••',
    'Jonas Ribeiro',
    '•••.482.117-••',
    'R$2,800.00',
    'Conserto da cerca',
    '8 January 2027, 09:41:07 (Brasília time)',
    `Transaction ID ${TRANSACTION_ID}`,
  ];
  for (const text of expectedTexts) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('opens the link in the details', async () => {
  await openReceipt(buildTransaction({ details: { link: 'pay' } }));

  await pressButton('View details');

  expect(screen.getByRole('heading', { name: 'Pay bill' })).toBeVisible();
});

test('offers no cancellation for a wire that was already sent', async () => {
  await openReceipt(buildTransaction({ kind: 'ted_out', details: { link: 'scheduled-wires' } }));

  expect(screen.queryByText('View or cancel scheduled wires')).toBeNull();
});

test('blocks screenshots', async () => {
  const { adapters } = await openReceipt();

  expect(adapters.screenCapture.blockCapture).toHaveBeenCalled();
});

test('allows screenshots again when it closes', async () => {
  const { adapters } = await openReceipt();

  await pressButton('Done');

  expect(adapters.screenCapture.allowCapture).toHaveBeenCalled();
});

test('keeps a description as text in the PDF', async () => {
  const { adapters } = await openReceipt(buildTransaction({ description: '=SUM(A1) <b>x</b>' }));

  await pressButton('Share PDF');

  expect(adapters.sharing.sharePdf.mock.lastCall[0].html).toContain('=SUM(A1) &#60;b&#62;x&#60;/b&#62;');
});

test('reports a PDF that could not be shared', async () => {
  const { adapters } = await openReceipt();
  adapters.sharing.sharePdf.mockRejectedValue(new Error('no space left on device'));
  adapters.crashReporting.reportError.mockReturnValue();

  await pressButton('Share PDF');

  expect(screen.getByText('Something went wrong in the app. Try again.')).toBeVisible();
});

test('shows a skeleton during the first load', async () => {
  await openReceipt(NO_RESPONSE);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('reports a transaction that is not found', async () => {
  await openReceipt(buildRefusal('not_found', 'Not found.', { status: 404 }));

  expect(screen.getByText('Not found.')).toBeVisible();
});

test('dates a cached receipt offline', async () => {
  await openReceipt(NO_RESPONSE, {
    isOffline: true,
    cache: { [`transactions/${TRANSACTION_ID}`]: buildTransaction() },
  });

  expect(screen.getByText('as of 10:00, today')).toBeVisible();
});
