import { screen } from '@testing-library/react-native';

import { ExpectedError } from '../../services/errors';
import { buildDevice, buildPasskey, buildProfile } from '../../testing/builders/profile';
import { buildRefusal, NO_RESPONSE, SERVER_ERROR, TIMEOUT } from '../../testing/fakeApi';
import { fillField, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const CONFIRM = 'Confirm with passkey';

/** The profile comes from the cache, so that only a write's response can change it. */
function renderWithProfile(routeName, profileOverrides, { responses, ...options } = {}) {
  return renderScreen(routeName, {
    cache: { profile: buildProfile(profileOverrides) },
    responses: { 'GET /profile': NO_RESPONSE, ...responses },
    ...options,
  });
}

describe.each(['Profile', 'PersonalData', 'NightLimit', 'PasskeyList', 'DeviceList'])('states of %s', (routeName) => {
  test('shows a skeleton on the first load', async () => {
    await renderScreen(routeName, { responses: { 'GET /profile': NO_RESPONSE } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('offers a retry after an error', async () => {
    await renderScreen(routeName, { responses: { 'GET /profile': SERVER_ERROR } });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test('shows the age of the cache offline', async () => {
    await renderWithProfile(routeName, {}, { isOffline: true });

    expect(screen.getByText('as of 10:00, today')).toBeVisible();
  });
});

test.each([
  ['PersonalData', 'Change number'],
  ['NightLimit', 'Change limit'],
  ['PasskeyList', 'Add passkey'],
])('%s disables "%s" offline', async (routeName, name) => {
  await renderWithProfile(routeName, {}, { isOffline: true });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

describe('Profile tab', () => {
  test('copies the account details', async () => {
    const { adapters } = await renderWithProfile('Profile');

    await pressButton('Copy account details');

    const expected = 'Marta Albuquerque\nCPF: 123.456.789-09\nBank: 999 · Porteira\nBranch: 0001\nAccount: 100001-2';
    expect(adapters.clipboard.setText).toHaveBeenCalledWith(expected);
  });

  test('stores the chosen theme', async () => {
    const { adapters } = await renderWithProfile('Profile');
    await pressButton(/^Theme/);

    await pressControl('radio', /^Light/);

    expect(JSON.parse(adapters.storage.items.get('preferences')).theme).toBe('light');
  });

  test('switches the language', async () => {
    await renderWithProfile('Profile');
    await pressButton(/^Language/);

    await pressControl('radio', 'Português');

    expect(screen.getByText('Dados cadastrais')).toBeVisible();
  });

  test('signs out offline with no cached profile', async () => {
    await renderScreen('Profile', { isOffline: true });
    await pressButton('Sign out');

    await pressButton('Sign out now');

    expect(screen.getByLabelText('CPF or CNPJ')).toBeVisible();
  });
});

describe('personal data', () => {
  const phoneChange = { phone: '+5565999000311', status: 'pending' };

  async function submitPhone(text, response) {
    const app = await renderWithProfile('PersonalData', {}, { responses: { 'POST /profile/phone-change': response } });
    await pressButton('Change number');
    await fillField('New mobile number', text);
    await pressButton(CONFIRM);
    return app;
  }

  test('labels the date of a company as its founding', async () => {
    await renderWithProfile('PersonalData', { kind: 'company', taxId: '12345678000195' });

    expect(screen.getByText('Founded')).toBeVisible();
  });

  test('shows a requested number as under review', async () => {
    await submitPhone('65999000311', buildProfile({ phoneChange }));

    expect(screen.getByText('We will call (65) 99900-0311 to confirm it.')).toBeVisible();
  });

  test('asks for no passkey when the number is incomplete', async () => {
    const { adapters } = await submitPhone('6599900');

    expect(adapters.passkeys.getAssertion).not.toHaveBeenCalled();
  });

  test('shows a refusal of the number once', async () => {
    const message = 'This is already your number.';

    await submitPhone('66999000187', buildRefusal('phone_unchanged', message, { fields: { phone: message } }));

    expect(screen.getAllByText(message)).toHaveLength(1);
  });

  test('cancels a pending phone change', async () => {
    await renderWithProfile(
      'PersonalData',
      { phoneChange },
      { responses: { 'DELETE /profile/phone-change': buildProfile() } },
    );
    await pressButton('Cancel request');

    await pressButton(CONFIRM);

    expect(screen.queryByText('New number under review')).toBeNull();
  });

  test('shows the reason for a rejected number', async () => {
    await renderWithProfile('PersonalData', {
      phoneChange: { ...phoneChange, status: 'rejected', rejectionReason: 'Nobody answered.' },
    });

    expect(screen.getByText('Nobody answered.')).toBeVisible();
  });

  test('sends the chosen activity', async () => {
    const { api } = await renderWithProfile(
      'PersonalData',
      {},
      { responses: { 'PUT /profile/activity': buildProfile() } },
    );
    await pressButton('Change activity');
    await pressControl('radio', 'Crops');

    await pressButton(CONFIRM);

    expect(api.listRequests('PUT /profile/activity')[0].body).toEqual({ activity: 'crops' });
  });
});

describe('night limit', () => {
  const nightLimitChange = { limitCents: 5_000_00, effectiveAt: '2027-01-09T13:00:00Z' };

  async function submitLimit(response) {
    await renderWithProfile('NightLimit', {}, { responses: { 'POST /profile/night-limit-change': response } });
    await pressButton('Change limit');
    await fillField('New limit', '5000');
    await pressButton(CONFIRM);
  }

  test('shows when a requested limit takes effect', async () => {
    await submitLimit(buildProfile({ nightLimitChange }));

    expect(screen.getByText('It takes effect on 9 January at 10:00 (Brasília time).')).toBeVisible();
  });

  test('locks the amount while the outcome is unknown', async () => {
    await submitLimit(TIMEOUT);

    expect(screen.getByLabelText('New limit')).toBeDisabled();
  });

  test('warns that a second change restarts the delay', async () => {
    await renderWithProfile('NightLimitChange', { nightLimitChange });

    expect(screen.getByText(/the 24 hours start again/)).toBeVisible();
  });

  test('cancels a pending change', async () => {
    const responses = { 'DELETE /profile/night-limit-change': buildProfile() };
    await renderWithProfile('NightLimit', { nightLimitChange }, { responses });
    await pressButton('Cancel change');

    await pressButton(CONFIRM);

    expect(screen.queryByText('Changing to R$5,000.00')).toBeNull();
  });
});

describe('passkeys', () => {
  const passkeys = [
    buildPasskey({ isRemovable: true }),
    buildPasskey({ id: 'passkey-2', name: 'Tablet', isCurrent: false, isRemovable: true }),
  ];

  async function openNamedPasskey(response) {
    const responses = {
      'POST /profile/passkey-challenges': { challengeId: 'challenge-2', options: {} },
      'POST /profile/passkeys': response,
    };
    const app = await renderWithProfile('PasskeyList', {}, { responses });
    await pressButton('Add passkey');
    await fillField('Passkey name', 'Tablet');
    return app;
  }

  test('offers no removal of the last passkey', async () => {
    await renderWithProfile('PasskeyList');

    expect(screen.queryByRole('button', { name: /Remove/ })).toBeNull();
  });

  test('registers the created credential', async () => {
    const { api } = await openNamedPasskey(buildProfile({ passkeys }));
    await pressButton('Create passkey');

    await pressButton(CONFIRM);

    const expected = { challengeId: 'challenge-2', credential: { id: 'new-credential' }, name: 'Tablet' };
    expect(api.listRequests('POST /profile/passkeys')[0].body).toEqual(expected);
  });

  test('explains a phone that cannot create a passkey', async () => {
    const { adapters } = await openNamedPasskey();
    adapters.passkeys.createCredential.mockRejectedValue(new ExpectedError('passkeyUnsupported'));

    await pressButton('Create passkey');

    expect(screen.getByText(/This phone cannot use passkeys/)).toBeVisible();
  });

  test('returns to the first step after an expired registration', async () => {
    await openNamedPasskey(buildRefusal('new_passkey_rejected', 'The new passkey expired.'));
    await pressButton('Create passkey');
    await pressButton(CONFIRM);

    await pressButton('Start again');

    expect(screen.getByRole('button', { name: 'Create passkey' })).toBeVisible();
  });

  test('removes a passkey', async () => {
    await renderWithProfile(
      'PasskeyList',
      { passkeys },
      { responses: { 'DELETE /profile/passkeys/passkey-2': buildProfile() } },
    );
    await pressButton('Remove “Tablet”');

    await pressButton(CONFIRM);

    expect(screen.queryByText('Tablet', { includeHiddenElements: true })).toBeNull();
  });

  test('warns before removing the passkey in use', async () => {
    await renderWithProfile('PasskeyList', { passkeys });

    await pressButton('Remove “Moto G”');

    expect(screen.getByText(/You are using this passkey now/)).toBeVisible();
  });
});

describe('devices', () => {
  test('says that no other device is signed in', async () => {
    await renderWithProfile('DeviceList');

    expect(screen.getByText('No other device')).toBeVisible();
  });

  test('signs out a device that has no name', async () => {
    const devices = [buildDevice(), buildDevice({ id: 'device-2', name: '', isCurrent: false })];
    await renderWithProfile(
      'DeviceList',
      { devices },
      { responses: { 'DELETE /profile/devices/device-2': buildProfile() } },
    );
    await pressButton('Sign out “Unnamed device”');

    await pressButton(CONFIRM);

    expect(screen.getByText('No other device')).toBeVisible();
  });
});
