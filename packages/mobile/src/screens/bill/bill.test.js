import { act, fireEvent, screen } from '@testing-library/react-native';

import { useConnectivityStore } from '../../stores/connectivityStore';
import { buildTransaction } from '../../testing/builders/account';
import { buildBillPreview, buildLateBillPreview } from '../../testing/builders/bill';
import { createFakeAdapters } from '../../testing/fakeAdapters';
import { buildRefusal, NO_RESPONSE, SERVER_ERROR, TIMEOUT } from '../../testing/fakeApi';
import { advanceTime, fillField, pressButton, renderScreen } from '../../testing/renderApp';
import { PIX_RESPONSES } from '../../testing/transferFlow';

const { barcode: BARCODE, digitableLine: LINE } = buildBillPreview();
const BR_CODE = '00020126360014br.gov.bcb.pix0114+55669990001425913Jonas Ribeiro6304ABCD';
const INSUFFICIENT_PREVIEW = buildBillPreview({ refusal: { code: 'insufficient_balance', message: 'Not enough.' } });
const RESPONSES = {
  ...PIX_RESPONSES,
  'POST /bills/preview': buildBillPreview(),
  'POST /bills/pay': buildTransaction({ kind: 'bill' }),
};

function openScreen(routeName, { responses, ...options } = {}) {
  return renderScreen(routeName, { responses: { ...RESPONSES, ...responses }, ...options });
}

async function pasteCode(adapters, code) {
  adapters.clipboard.getText.mockResolvedValue(code);
  await pressButton(/Paste a code/);
}

function openScanner(permission, responses) {
  const adapters = createFakeAdapters();
  adapters.scanner.getPermission.mockResolvedValue(permission);
  return openScreen('BillScan', { adapters, responses });
}

async function scanCode(code) {
  fireEvent(screen.getByTestId('camera'), 'scan', code);
  await advanceTime(0);
  await advanceTime(500);
}

function openReview(preview = buildBillPreview(), options) {
  return openScreen('BillReview', { params: { preview }, ...options });
}

describe('code step', () => {
  test.each([
    ['a bank line', '74891234500000067890400000010108116850000117000', LINE],
    ['part of a collection line', '83680000000966780', '83680000000-9 66780'],
  ])('punctuates %s', async (_, text, expected) => {
    await openScreen('BillCode');

    await fillField('Barcode line', text);

    expect(screen.getByLabelText('Barcode line')).toHaveDisplayValue(expected);
  });

  test.each([
    ['a letter', '748912345O0'],
    ['an extra digit', `${LINE}9`],
  ])('keeps %s for the server to report', async (_, text) => {
    await openScreen('BillCode');

    await fillField('Barcode line', text);

    expect(screen.getByLabelText('Barcode line')).toHaveDisplayValue(text);
  });

  test('shows why a line is invalid', async () => {
    const refusal = buildRefusal('bill_line_invalid_length', 'Too short.', { fields: { digitableLine: 'Too short.' } });
    await openScreen('BillCode', { responses: { 'POST /bills/preview': refusal } });
    await fillField('Barcode line', '748');

    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Too short.');
  });

  test('reviews a pasted line at once', async () => {
    const { adapters } = await openScreen('BillCode');

    await pasteCode(adapters, LINE);

    expect(screen.getByText('Nutrição Campo Bom')).toBeVisible();
  });

  test('looks up a pasted BR Code unchanged', async () => {
    const { adapters, api } = await openScreen('BillCode');

    await pasteCode(adapters, BR_CODE);

    expect(api.listRequests('POST /pix/resolve')[0].body).toEqual({ pixKeyOrBrCode: BR_CODE });
  });

  test('keeps the typed digits when the clipboard is empty', async () => {
    const { adapters } = await openScreen('BillCode');
    await fillField('Barcode line', '748');

    await pasteCode(adapters, '');

    expect(screen.getByLabelText('Barcode line')).toHaveDisplayValue('748');
  });

  test('cannot continue offline', async () => {
    await openScreen('BillCode', { isOffline: true });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('asks for the amount of a bill that has none', async () => {
    const openPreview = buildBillPreview({ amountCents: null, totalCents: null });
    const responses = { 'POST /bills/preview': ({ body }) => (body.amountCents ? buildBillPreview() : openPreview) };
    const { adapters, api } = await openScreen('BillCode', { responses });
    await pasteCode(adapters, LINE);

    await fillField('Amount', '350');
    await pressButton('Review');

    expect(api.listRequests('POST /bills/preview')[1].body).toEqual({ digitableLine: LINE, amountCents: 350_00 });
  });
});

describe('scanner', () => {
  test('explains the camera before requesting it', async () => {
    const { adapters } = await openScanner('requestable');

    expect(screen.getByText(/No picture is saved or sent/)).toBeVisible();
    expect(adapters.scanner.requestPermission).not.toHaveBeenCalled();
  });

  test('starts the camera once it is allowed', async () => {
    await openScanner('requestable');

    await pressButton('Open camera');

    expect(screen.getByTestId('camera')).toBeVisible();
  });

  test('offers the settings when the camera is blocked', async () => {
    const { adapters } = await openScanner('blocked');

    await pressButton('Open settings');

    expect(adapters.scanner.openSettings).toHaveBeenCalled();
  });

  test('notices a permission granted in the settings', async () => {
    const { adapters } = await openScanner('blocked');
    await act(async () => useConnectivityStore.setState({ isForeground: false }));
    adapters.scanner.getPermission.mockResolvedValue('granted');

    await act(async () => useConnectivityStore.setState({ isForeground: true }));

    expect(screen.getByTestId('camera')).toBeVisible();
  });

  test('reviews a scanned bill', async () => {
    await openScanner('granted');

    await scanCode(BARCODE);

    expect(screen.getByText('Nutrição Campo Bom')).toBeVisible();
  });

  test('continues a scanned BR Code as a Pix', async () => {
    await openScanner('granted');

    await scanCode(BR_CODE);

    expect(screen.getByText('CPF •••.482.117-•• · Porteira')).toBeVisible();
  });

  test('stops the camera during the look-up', async () => {
    await openScanner('granted', { 'POST /bills/preview': NO_RESPONSE });

    await scanCode(BARCODE);

    expect(screen.queryByTestId('camera')).toBeNull();
  });

  test('says that another kind of QR code is not a payment', async () => {
    await openScanner('granted', {
      'POST /bills/preview': buildRefusal('bill_line_invalid_character', 'Only digits.'),
    });

    await scanCode('https://example.com');

    expect(screen.getByText('This code is neither a bill nor a Pix.')).toBeVisible();
  });

  test('reports a camera that does not start', async () => {
    await openScanner('granted');

    fireEvent(screen.getByTestId('camera'), 'error');

    expect(await screen.findByText('The camera did not start')).toBeVisible();
  });
});

describe('review step', () => {
  test('itemizes the late charges', async () => {
    await openReview(buildLateBillPreview());

    for (const text of ['15 days late', 'Fine (2%)', 'R$23.40', 'Interest (1% a month)', 'R$5.85']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('marks the payee of an unregistered bill as unverified', async () => {
    await openReview(buildBillPreview({ isRegistered: false }));

    expect(screen.getByText('Unverified payee')).toBeVisible();
  });

  test('names the standard terms on a late unregistered bill', async () => {
    await openReview(buildLateBillPreview({ isRegistered: false }));

    expect(screen.getByText(/standard late terms/)).toBeVisible();
  });

  test('cannot confirm a total above the balance', async () => {
    await openReview(INSUFFICIENT_PREVIEW);

    expect(screen.getByRole('button', { name: 'Confirm with passkey' })).toBeDisabled();
  });

  test('can confirm after the customer adds money', async () => {
    await openReview(INSUFFICIENT_PREVIEW);

    await pressButton('Add money');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Confirm with passkey' })).toBeEnabled();
  });

  test('sends what the customer reviewed', async () => {
    const { api } = await openReview(buildLateBillPreview());
    await fillField('Description (optional)', 'Sal mineral');

    await pressButton('Confirm with passkey');

    const expected = { digitableLine: LINE, amountCents: 1_170_00, totalCents: 1_199_25, description: 'Sal mineral' };
    expect(api.listRequests('POST /bills/pay')[0].body).toEqual(expected);
  });

  test('ends on the receipt', async () => {
    await openReview();

    await pressButton('Confirm with passkey');

    expect(screen.getByText('Bill paid')).toBeVisible();
  });

  test('reloads when the total has changed', async () => {
    const responses = {
      'POST /bills/pay': buildRefusal('bill_total_changed', 'The total changed.', { status: 409 }),
      'POST /bills/preview': buildLateBillPreview(),
    };
    await openReview(buildBillPreview(), { responses });

    await pressButton('Confirm with passkey');

    expect(screen.getByText('15 days late')).toBeVisible();
  });

  test.each([
    ['a timeout', TIMEOUT],
    ['a 503', SERVER_ERROR],
  ])('reports an unknown outcome after %s', async (_, failure) => {
    await openReview(buildBillPreview(), { responses: { 'POST /bills/pay': failure } });

    await pressButton('Confirm with passkey');

    expect(screen.getByText('We do not know the result yet')).toBeVisible();
  });
});
