import { act, fireEvent, screen } from '@testing-library/react-native';

import { ExpectedError } from '../../services/errors';
import { signOut } from '../../services/session';
import { buildTransaction } from '../../testing/builders/account';
import { buildRefusal, NETWORK_ERROR, NO_RESPONSE, SERVER_ERROR, TIMEOUT } from '../../testing/fakeApi';
import { advanceTime, pressButton, restartApp } from '../../testing/renderApp';
import { openPixReview } from '../../testing/transferFlow';

const UNKNOWN_TITLE = 'We do not know the result yet';

/** Confirms a Pix whose response never arrives. */
async function loseResponse(failure = TIMEOUT) {
  const app = await openPixReview({ responses: { 'POST /transfers': failure } });
  await pressButton('Confirm with passkey');
  const outcomeRoute = `GET /idempotency-keys/${listSentKeys(app.api)[0]}`;
  return { ...app, outcomeRoute };
}

function listSentKeys(api) {
  return api.listRequests('POST /transfers').map(({ headers }) => headers['Idempotency-Key']);
}

describe('known outcome', () => {
  test('a second tap sends nothing more', async () => {
    const { api } = await openPixReview({ responses: { 'POST /transfers': NO_RESPONSE } });
    const button = screen.getByRole('button', { name: 'Confirm with passkey' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect(listSentKeys(api)).toHaveLength(1);
  });

  test('success gives a haptic', async () => {
    const { adapters } = await openPixReview();

    await pressButton('Confirm with passkey');

    expect(adapters.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  test('a cancelled passkey shows the review with no error', async () => {
    const { adapters } = await openPixReview();
    adapters.passkeys.getAssertion.mockRejectedValue(new ExpectedError('passkeyCancelled'));

    await pressButton('Confirm with passkey');

    expect(screen.getByRole('button', { name: 'Confirm with passkey' })).not.toBeBusy();
    expect(screen.queryByText(/passkeyCancelled|could not/)).toBeNull();
  });

  test.each(['insufficient_balance', 'night_limit', 'recipient_changed', 'confirmation_failed', 'rate_limited'])(
    "%s shows the server's message",
    async (code) => {
      await openPixReview({ responses: { 'POST /transfers': buildRefusal(code, 'Reason from the server.') } });

      await pressButton('Confirm with passkey');

      expect(screen.getByText('Reason from the server.')).toBeVisible();
    },
  );

  test('a new attempt after a refusal uses a new key', async () => {
    const { api } = await openPixReview({ responses: { 'POST /transfers': buildRefusal('night_limit', 'Limit.') } });
    await pressButton('Confirm with passkey');

    await pressButton('Confirm with passkey');

    expect(new Set(listSentKeys(api)).size).toBe(2);
  });
});

describe('unknown outcome', () => {
  test.each([
    ['a timeout', TIMEOUT],
    ['a 503', SERVER_ERROR],
    ['a lost connection', NETWORK_ERROR],
  ])('%s is reported as unknown, not as failed', async (_, failure) => {
    await loseResponse(failure);

    expect(screen.getByText(UNKNOWN_TITLE)).toBeVisible();
  });

  test('a retry uses the same key', async () => {
    const { api } = await loseResponse();

    await pressButton('Try again');

    const [firstKey] = listSentKeys(api);
    expect(listSentKeys(api)).toEqual([firstKey, firstKey]);
  });

  test('a refused retry leaves the outcome unknown', async () => {
    const { api } = await loseResponse();
    api.responses['POST /transfers'] = buildRefusal('rate_limited', 'Too many attempts.', { status: 429 });

    await pressButton('Try again');

    expect(screen.getByText(UNKNOWN_TITLE)).toBeVisible();
  });

  test('nothing is sent again without the customer', async () => {
    const { api } = await loseResponse();

    await advanceTime(60_000);

    expect(listSentKeys(api)).toHaveLength(1);
  });

  test('the receipt opens when the server reports the result', async () => {
    const { api, outcomeRoute } = await loseResponse();
    api.responses[outcomeRoute] = { status: 'completed', result: buildTransaction() };

    await advanceTime(10_000);

    expect(await screen.findByText('Pix sent')).toBeVisible();
  });

  test('the review says when the request was never executed', async () => {
    const { api, outcomeRoute } = await loseResponse();
    api.responses[outcomeRoute] = { status: 'not_executed' };

    await advanceTime(10_000);

    expect(screen.getByText(/nothing changed in your account/)).toBeVisible();
  });

  test('Home shows the result after the process was killed while sending', async () => {
    const { adapters, outcomeRoute } = await loseResponse(NO_RESPONSE);

    await restartApp({ adapters, responses: { [outcomeRoute]: { status: 'completed', result: buildTransaction() } } });

    expect(await screen.findByText('Completed · R$2,800.00')).toBeVisible();
  });

  test('Home shows the attempt after signing out and in again', async () => {
    const { adapters } = await loseResponse();
    await act(signOut);

    await restartApp({ adapters, customer: {} });

    expect(screen.getByText('Waiting for the result · R$2,800.00')).toBeVisible();
  });

  test('another customer on the phone does not see the attempt', async () => {
    const { adapters } = await loseResponse();

    await restartApp({ adapters, customer: { id: 'customer-2' } });

    expect(screen.getByText('Available balance')).toBeVisible();
    expect(screen.queryByText('Pix to Jonas Ribeiro')).toBeNull();
  });

  test('a new payment to the same recipient warns first', async () => {
    await loseResponse();
    await pressButton('Back');
    await pressButton('Review');

    await pressButton('Confirm with passkey');

    expect(screen.getByText('You may have done this already')).toBeVisible();
  });
});
