import { screen } from '@testing-library/react-native';

import { buildHome } from '../../testing/builders/account';
import { buildApplication } from '../../testing/builders/onboarding';
import { NO_RESPONSE, SERVER_ERROR, TIMEOUT } from '../../testing/fakeApi';
import { completeDocumentStep, listUploadedFields } from '../../testing/onboardingFlow';
import { advanceTime, pressButton, renderApp } from '../../testing/renderApp';

const REJECTED_APPLICATION = buildApplication({ status: 'rejected', rejectionReason: 'The photo is blurred.' });

function renderApplication(response, options) {
  const responses = { 'GET /application': response, 'POST /customers/preview': '' };
  return renderApp({ customer: { status: 'pending_review' }, responses, ...options });
}

async function resubmitApplication(response) {
  const { api } = await renderApplication(REJECTED_APPLICATION);
  await pressButton('Correct and resend');
  await pressButton('Continue');
  await pressButton('Continue');
  await completeDocumentStep();
  Object.assign(api.responses, { 'PUT /application': response, 'GET /application': NO_RESPONSE });
  await pressButton('Send for review');
  return api;
}

describe('waiting', () => {
  test('names the number that the reviewer will call', async () => {
    await renderApplication(buildApplication());

    expect(screen.getByText('We will call (66) 99900-0187')).toBeVisible();
  });

  test('opens Home when a poll finds the approval', async () => {
    const { api } = await renderApplication(buildApplication());
    Object.assign(api.responses, {
      'GET /application': buildApplication({ status: 'active' }),
      'GET /home': buildHome(),
    });

    await advanceTime(10_000);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('shows a skeleton on the first load', async () => {
    await renderApplication(NO_RESPONSE);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('keeps Support reachable when the status fails to load', async () => {
    await renderApplication(SERVER_ERROR);

    expect(screen.getByRole('button', { name: /Contact support/ })).toBeVisible();
  });

  test('shows the cached status with its time offline', async () => {
    await renderApplication(NO_RESPONSE, { isOffline: true, cache: { application: buildApplication() } });

    expect(screen.getByText('as of 10:00, today')).toBeVisible();
  });

  test('signs out to Welcome', async () => {
    await renderApplication(buildApplication());

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in with passkey' })).toBeVisible();
  });
});

describe('rejected', () => {
  test('shows the reason', async () => {
    await renderApplication(REJECTED_APPLICATION);

    expect(screen.getByText('The photo is blurred.')).toBeVisible();
  });

  test('resubmits the earlier values with a new photo', async () => {
    const api = await resubmitApplication(buildApplication());

    expect(listUploadedFields(api, 'PUT /application')).toEqual([
      {
        legalName: 'Marta Albuquerque',
        birthDate: '1978-05-14',
        activity: 'cattle',
        phone: '(66) 99900-0187',
        document: 'camera photo',
      },
    ]);
  });

  test('returns to the waiting screen after a resubmission', async () => {
    await resubmitApplication(buildApplication());

    expect(screen.getByText('Your application is under review')).toBeVisible();
  });

  test('retries a resubmission with the same idempotency key', async () => {
    const api = await resubmitApplication(TIMEOUT);

    await pressButton('Try again');

    const [firstRequest, secondRequest] = api.listRequests('PUT /application');
    expect(secondRequest.headers['Idempotency-Key']).toBe(firstRequest.headers['Idempotency-Key']);
  });
});
