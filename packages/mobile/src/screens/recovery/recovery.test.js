import { screen } from '@testing-library/react-native';

import { buildHome } from '../../testing/builders/account';
import { buildRecoveryProgress } from '../../testing/builders/onboarding';
import { buildRefusal, TIMEOUT } from '../../testing/fakeApi';
import { completeDocumentStep, listUploadedFields, PASSKEY_RESPONSES } from '../../testing/onboardingFlow';
import { advanceTime, fillField, pressButton, renderApp, renderScreen } from '../../testing/renderApp';

const CODE = '482 913';
const FIRST_STEP = 'Step 1 of 3';
const RESPONSES = {
  ...PASSKEY_RESPONSES,
  'POST /recoveries': buildRecoveryProgress(),
  'POST /recoveries/progress': buildRecoveryProgress(),
};
const PENDING_RECOVERIES = [{ id: 'recovery-1', createdAt: '2027-01-08T12:41:07Z' }];

async function requestRecovery(responses) {
  const app = await renderApp({ responses: { ...RESPONSES, ...responses } });
  await pressButton('I lost my phone');
  await fillField('CPF or CNPJ', '12345678909');
  await fillField('Mobile number', '65999000311');
  await pressButton('Continue');
  await completeDocumentStep();
  await pressButton('Create passkey and send');
  return app;
}

async function reopenRecovery(options) {
  screen.unmount();
  await renderApp({ responses: RESPONSES, ...options });
  await pressButton('My recovery request');
}

async function pollStatus(api, status) {
  api.responses['POST /recoveries/progress'] = buildRecoveryProgress({ status });
  await advanceTime(10_000);
}

describe('on the new phone', () => {
  test('shows the code after the request', async () => {
    await requestRecovery();

    expect(screen.getByText(CODE)).toBeVisible();
  });

  test('retries with the same request token', async () => {
    const { api } = await requestRecovery({ 'POST /recoveries': TIMEOUT });

    await pressButton('Try again');

    const [firstFields, secondFields] = listUploadedFields(api, 'POST /recoveries');
    expect(secondFields).toEqual(firstFields);
  });

  test('shows the code offline after a restart', async () => {
    const { adapters } = await requestRecovery();

    await reopenRecovery({ adapters, isOffline: true });

    expect(screen.getByText(CODE)).toBeVisible();
  });

  test('finds a request whose response was lost after a restart', async () => {
    const { adapters } = await requestRecovery({ 'POST /recoveries': TIMEOUT });

    await reopenRecovery({ adapters });

    expect(screen.getByText(CODE)).toBeVisible();
  });

  test('shows the form after a restart when the request never arrived', async () => {
    const { adapters } = await requestRecovery({ 'POST /recoveries': TIMEOUT });
    const responses = { 'POST /recoveries/progress': buildRefusal('not_found', 'Not found', { status: 404 }) };

    await reopenRecovery({ adapters, responses });

    expect(screen.getByText(FIRST_STEP)).toBeVisible();
  });

  test('signs in after the approval', async () => {
    const { api } = await requestRecovery();
    await pollStatus(api, 'approved');

    await pressButton('Sign in with passkey');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('offers a new request after the expiry', async () => {
    const { api } = await requestRecovery();
    await pollStatus(api, 'expired');

    await pressButton('Make a new request');

    expect(screen.getByText(FIRST_STEP)).toBeVisible();
  });

  test('asks before replacing a pending request', async () => {
    await requestRecovery();

    await pressButton('Make a new request');

    expect(screen.getByText('This phone will no longer show the current code.')).toBeVisible();
  });
});

describe('on a signed-in phone', () => {
  test('opens the requests from the action item on Home', async () => {
    const actionItems = [
      {
        category: 'security',
        tone: 'negative',
        title: 'Another phone',
        subtitle: 'Not you?',
        link: 'recovery-requests',
      },
    ];
    await renderApp({
      customer: {},
      responses: { 'GET /home': buildHome({ actionItems }), 'GET /recoveries': PENDING_RECOVERIES },
    });

    await pressButton(/Another phone/);

    expect(screen.getByText('8 Jan, 09:41 (Brasília time)')).toBeVisible();
  });

  test('confirms a cancellation', async () => {
    const { api } = await renderScreen('PendingRecoveries', { responses: { 'GET /recoveries': PENDING_RECOVERIES } });
    Object.assign(api.responses, { 'POST /recoveries/cancel': { cancelledCount: 1 }, 'GET /recoveries': [] });

    await pressButton('It was not me: cancel');

    expect(screen.getByText('Request cancelled')).toBeVisible();
  });

  test('explains that no request is open', async () => {
    await renderScreen('PendingRecoveries', { responses: { 'GET /recoveries': [] } });

    expect(screen.getByText('No open requests')).toBeVisible();
  });

  test('disables the cancellation offline', async () => {
    await renderScreen('PendingRecoveries', { isOffline: true, cache: { pendingRecoveries: PENDING_RECOVERIES } });

    expect(screen.getByRole('button', { name: 'It was not me: cancel' })).toBeDisabled();
  });
});
