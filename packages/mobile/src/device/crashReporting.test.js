import { addBreadcrumb, init } from '@sentry/react-native';

import { crashReporting, startCrashReporting } from './crashReporting';
import { createFakeAdapters } from '../testing/fakeAdapters';
import { advanceTime, fillField, pressButton, renderScreen } from '../testing/renderApp';
import { buildResolution, PIX_RESPONSES } from '../testing/transferFlow';

const mockSendEnvelope = jest.fn(async () => ({ statusCode: 200 }));

// The real SDK, with a transport that records envelopes instead of sending them.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const testOptions = {
    transport: () => ({ send: mockSendEnvelope, flush: async () => true }),
    // Outside Hermes, Sentry would install a Promise that does not settle under fake timers.
    patchGlobalPromise: false,
    // This development-only integration would call Metro.
    integrations: (integrations) => integrations.filter(({ name }) => name !== 'DebugSymbolicator'),
  };
  return { ...sentry, init: jest.fn((options) => sentry.init({ ...options, ...testOptions })) };
});

const TRANSFER = { pixKey: '529.982.247-25', amountCents: 987_654_32, description: 'Conserto da cerca' };
const TRANSFER_URL = `https://porteira.test/transfers?${new URLSearchParams(TRANSFER)}`;
const SENSITIVE_PATTERN = /529\.?982\.?247|123\.?456\.?789-?09|987[.,]?654[.,]?32|Conserto|Jonas|Marta/;

async function getSentEvent() {
  await advanceTime(0);
  const [, [[, event]]] = mockSendEnvelope.mock.lastCall[0];
  return event;
}

/** Confirms a transfer on a phone whose passkey module throws an error that quotes the transfer. */
async function failTransfer() {
  const adapters = { ...createFakeAdapters(), crashReporting };
  adapters.passkeys.getAssertion.mockImplementation(async ({ taxId }) => {
    throw new TypeError(`cannot sign for taxId=${taxId} params=${JSON.stringify(TRANSFER)} url=${TRANSFER_URL}`);
  });
  const resolution = buildResolution({ keyType: 'taxId', pixKey: '52998224725' });
  await renderScreen('TransferAmount', { params: { resolution }, responses: PIX_RESPONSES, adapters });
  await fillField('Amount', '987654.32');
  await fillField(/^Description/, TRANSFER.description);
  await pressButton('Review');
  addBreadcrumb({ type: 'http', category: 'xhr', data: { url: TRANSFER_URL } });
  addBreadcrumb({ category: 'navigation', data: { to: 'TransferReview', params: TRANSFER } });
  await pressButton('Confirm with passkey');
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('does not start Sentry without a DSN', () => {
  startCrashReporting({ dsn: undefined, release: 'porteira@0.1.0' });

  expect(init).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  beforeAll(() => startCrashReporting({ dsn: 'https://key@sentry.test/1', release: 'porteira@0.1.0' }));

  test('the event of a failed transfer holds no tax ID, amount or message text', async () => {
    await failTransfer();

    expect(JSON.stringify(await getSentEvent())).not.toMatch(SENSITIVE_PATTERN);
  });

  test('the event of a failed transfer names the screen', async () => {
    await failTransfer();

    expect((await getSentEvent()).breadcrumbs.at(-1).data).toEqual({ to: 'TransferReview' });
  });

  test.each([
    ['an object', TRANSFER],
    ['a string', 'Conserto da cerca, R$ 987.654,32'],
    ['an error with a cause', new Error('failed', { cause: new Error(TRANSFER_URL) })],
  ])('redacts %s that was thrown', async (_, thrownValue) => {
    crashReporting.reportError(thrownValue);

    expect(JSON.stringify(await getSentEvent())).not.toMatch(SENSITIVE_PATTERN);
  });

  test('keeps the diagnosis of a programming error', async () => {
    crashReporting.reportError(new TypeError("Cannot read property 'name' of undefined"));

    expect((await getSentEvent()).exception.values[0]).toMatchObject({
      type: 'TypeError',
      value: "Cannot read property 'name' of undefined",
      stacktrace: { frames: expect.any(Array) },
    });
  });
});
