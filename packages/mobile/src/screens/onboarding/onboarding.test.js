import { act, screen } from '@testing-library/react-native';

import { ExpectedError } from '../../services/errors';
import { buildSessionToken } from '../../testing/builders/account';
import { buildApplication } from '../../testing/builders/onboarding';
import { buildRefusal, NO_RESPONSE, TIMEOUT } from '../../testing/fakeApi';
import { completeDocumentStep, listUploadedFields, PASSKEY_RESPONSES } from '../../testing/onboardingFlow';
import { fillField, pressButton, pressControl, renderApp } from '../../testing/renderApp';

const WAITING_TITLE = 'Your application is under review';
const APPLICANT_SESSION = buildSessionToken({ status: 'pending_review' });
const RESPONSES = {
  ...PASSKEY_RESPONSES,
  'POST /auth/passkey/verify': APPLICANT_SESSION,
  'POST /customers/preview': '',
  'POST /customers': APPLICANT_SESSION,
  'GET /application': buildApplication(),
};

async function openIdentityStep(responses) {
  const app = await renderApp({ responses: { ...RESPONSES, ...responses } });
  await pressButton('Open my account');
  return app;
}

async function submitIdentity(responses) {
  const app = await openIdentityStep(responses);
  await fillField('CPF or CNPJ', '12345678909');
  await fillField('Full name', 'Marta Albuquerque');
  await fillField('Date of birth', '14051978');
  await pressButton('Continue');
  return app;
}

async function openDocumentStep(responses) {
  const app = await submitIdentity(responses);
  await pressControl('radio', 'Cattle');
  await fillField('Mobile number', '+55 66 99900-0187');
  await pressButton('Continue');
  return app;
}

async function submitApplication(responses) {
  const app = await openDocumentStep(responses);
  await completeDocumentStep();
  await pressButton('Create passkey and send');
  return app;
}

describe('entry', () => {
  test('offers an application with the typed tax ID when the phone has no passkey for it', async () => {
    const { adapters } = await renderApp({ responses: RESPONSES });
    adapters.passkeys.getAssertion.mockRejectedValue(new ExpectedError('passkeyMissing'));
    await fillField('CPF or CNPJ', '12345678909');
    await pressButton('Sign in with passkey');

    await pressButton('Apply with this number');

    expect(screen.getByText('Step 1 of 4')).toBeVisible();
    expect(screen.getByLabelText('CPF or CNPJ')).toHaveDisplayValue('123.456.789-09');
  });

  test('explains a phone that cannot create a passkey before anything is typed', async () => {
    const { adapters } = await renderApp();
    adapters.passkeys.isSupported.mockReturnValue(false);

    await pressButton('Open my account');

    expect(screen.getByText('This phone cannot create a passkey')).toBeVisible();
  });
});

describe('form steps', () => {
  test('asks a company with an alphanumeric CNPJ for its founding date', async () => {
    await openIdentityStep();

    await fillField('CPF or CNPJ', '47agr265000190');

    expect(screen.getByLabelText('Founding date')).toBeVisible();
  });

  test("shows the server's age rule under the date", async () => {
    const fields = { birthDate: 'You must be 18 or older.' };

    await submitIdentity({ 'POST /customers/preview': buildRefusal('validation_failed', 'Invalid', { fields }) });

    expect(screen.getByRole('alert')).toHaveTextContent('You must be 18 or older.');
  });

  test('shows the privacy notice', async () => {
    await openIdentityStep();

    await pressButton('Privacy notice');

    expect(screen.getByText('Who sees your document')).toBeVisible();
  });

  test('reports an incomplete phone number', async () => {
    await submitIdentity();
    await fillField('Mobile number', '66996123');

    await pressButton('Continue');

    expect(screen.getByText(/Some digits are missing/)).toBeVisible();
  });

  test('keeps a half-typed step after going back', async () => {
    await submitIdentity();
    await fillField('Mobile number', '669990');
    await pressButton('Back');

    await pressButton('Continue');

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('(66) 9990');
  });

  test('leaves a started form only after a confirmation', async () => {
    await openIdentityStep();
    await fillField('Full name', 'Marta');
    await pressButton('Back');

    await pressButton('Leave and erase');

    expect(screen.getByRole('button', { name: 'Open my account' })).toBeVisible();
  });

  test('disables the first step offline', async () => {
    await renderApp({ isOffline: true });

    await pressButton('Open my account');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('document step', () => {
  test('requires a photo', async () => {
    await openDocumentStep();

    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Add the photo to continue.');
  });

  test.each([
    ['replaces the preview after a retake', { photo: { uri: 'file:///second.jpg' } }, 'file:///second.jpg'],
    ['keeps the preview after a cancelled retake', {}, 'file:///camera.jpg'],
  ])('%s', async (_name, result, expectedUri) => {
    const { adapters } = await openDocumentStep();
    await pressButton('Take photo');
    adapters.photoPicker.takePhoto.mockResolvedValue(result);

    await pressButton('Retake photo');

    expect(screen.getByLabelText('Photo of the document')).toHaveProp('source', { uri: expectedUri });
  });

  test('offers the gallery when the camera is denied', async () => {
    const { adapters } = await openDocumentStep();
    adapters.photoPicker.takePhoto.mockResolvedValue({ failure: 'denied' });
    await pressButton('Take photo');

    await pressButton('Choose from gallery');

    expect(screen.getByLabelText('Photo of the document')).toHaveProp('source', { uri: 'file:///gallery.jpg' });
  });
});

describe('submission', () => {
  test('uploads every field with the photo and the new passkey', async () => {
    const { api } = await submitApplication();

    expect(listUploadedFields(api, 'POST /customers')).toEqual([
      {
        taxId: '12345678909',
        legalName: 'Marta Albuquerque',
        birthDate: '1978-05-14',
        activity: 'cattle',
        phone: '(66) 99900-0187',
        document: 'camera photo',
        challengeId: 'enrolment-challenge',
        credential: '{"id":"new-credential"}',
        deviceName: 'Moto G',
      },
    ]);
  });

  test('ends on the waiting screen', async () => {
    await submitApplication();

    expect(screen.getByText(WAITING_TITLE)).toBeVisible();
  });

  test('shows the progress of the upload', async () => {
    const { api } = await submitApplication({ 'POST /customers': NO_RESPONSE });

    act(() => api.listRequests('POST /customers')[0].config.onUploadProgress({ progress: 0.4 }));

    expect(screen.getByRole('progressbar', { name: 'Upload' })).toHaveAccessibilityValue({ now: 40 });
  });

  test('retries after a timeout without creating another passkey', async () => {
    const { api, adapters } = await submitApplication({ 'POST /customers': TIMEOUT });

    await pressButton('Try again');

    const [firstFields, secondFields] = listUploadedFields(api, 'POST /customers');
    expect(secondFields).toEqual(firstFields);
    expect(adapters.passkeys.createCredential).toHaveBeenCalledTimes(1);
  });

  test('signs in when a retry finds the application already stored', async () => {
    const { api } = await submitApplication({ 'POST /customers': TIMEOUT });
    api.responses['POST /customers'] = buildRefusal('application_already_submitted', 'Received', { status: 409 });

    await pressButton('Try again');

    expect(screen.getByText(WAITING_TITLE)).toBeVisible();
  });

  test('sends the same values with a new passkey after the challenge expires', async () => {
    const { api, adapters } = await submitApplication({
      'POST /customers': buildRefusal('passkey_enrolment_failed', 'Expired'),
    });
    adapters.passkeys.createCredential.mockResolvedValue({ id: 'second' });

    await pressButton('Try again');

    const [firstFields, secondFields] = listUploadedFields(api, 'POST /customers');
    expect(secondFields).toEqual({ ...firstFields, credential: '{"id":"second"}' });
  });

  test('leads from a refused photo to the document step', async () => {
    await submitApplication({ 'POST /customers': buildRefusal('photo_invalid', 'Not a photo') });

    await pressButton('Change photo');

    expect(screen.getByRole('button', { name: 'Retake photo' })).toBeVisible();
  });

  test('shows no error when the passkey prompt is cancelled', async () => {
    const { adapters } = await openDocumentStep();
    await completeDocumentStep();
    adapters.passkeys.createCredential.mockRejectedValue(new ExpectedError('passkeyCancelled'));

    await pressButton('Create passkey and send');

    expect(screen.getByRole('button', { name: 'Create passkey and send' })).toBeEnabled();
  });
});
