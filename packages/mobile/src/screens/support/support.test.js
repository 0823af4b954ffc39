import { act, fireEvent, screen } from '@testing-library/react-native';

import { applyLanguage } from '../../services/i18n';
import { buildMessage, buildMessagePage } from '../../testing/builders/support';
import { NO_RESPONSE, SERVER_ERROR, TIMEOUT } from '../../testing/fakeApi';
import { advanceTime, fillField, pressButton, renderApp, renderScreen, restartApp } from '../../testing/renderApp';

const BALANCE_ANSWER = 'Your balance is R$500.00.';
const THREAD = buildMessagePage([buildMessage()]);
const PARTNERS_ANSWER = buildMessage({ text: 'We have partners.', link: 'partners', linkLabel: 'View partners' });

function renderSupport(thread = THREAD, createResponse = buildMessage()) {
  return renderScreen('Support', { responses: { 'GET /messages': thread, 'POST /messages': createResponse } });
}

function renderOffline() {
  return renderScreen('Support', { cache: { messages: THREAD }, isOffline: true });
}

async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function answerNextPoll(api, response) {
  api.responses['GET /messages'] = response;
  await advanceTime(10_000);
}

function listIdempotencyKeys(api) {
  return api.listRequests('POST /messages').map(({ headers }) => headers['Idempotency-Key']);
}

describe('entry points', () => {
  test.each(['pending_review', 'rejected', 'blocked'])('a %s customer opens support', async (status) => {
    await renderApp({ customer: { status }, responses: { 'GET /messages': buildMessagePage() } });

    await pressButton(/Contact support/);

    expect(screen.getByRole('heading', { name: 'How can we help?' })).toBeOnTheScreen();
  });

  test.each(['Partners', 'View partners'])('the button "%s" opens its screen', async (name) => {
    await renderSupport(buildMessagePage([PARTNERS_ANSWER]));

    await pressButton(name);

    expect(screen.getByRole('heading', { name: 'Partners' })).toBeOnTheScreen();
  });

  test('activating a bubble opens its link', async () => {
    await renderSupport(buildMessagePage([PARTNERS_ANSWER]));

    fireEvent.press(screen.getByText('We have partners.'));
    await advanceTime(500);

    expect(screen.getByRole('heading', { name: 'Partners' })).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('shows a skeleton on the first load', async () => {
    await renderSupport(NO_RESPONSE);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads the thread again after an error', async () => {
    const { api } = await renderSupport(SERVER_ERROR);
    api.responses['GET /messages'] = THREAD;

    await pressButton('Try again');

    expect(screen.getByText(BALANCE_ANSWER)).toBeOnTheScreen();
  });

  test('shows the cached thread with its age offline', async () => {
    await renderOffline();

    expect(screen.getByText(BALANCE_ANSWER)).toBeOnTheScreen();
    expect(screen.getByText('as of 10:00, today')).toBeOnTheScreen();
  });

  test.each(['Send', 'Talk to a person'])('disables "%s" offline', async (name) => {
    await renderOffline();

    await fillField('Message', 'saldo');

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('says that a handed-over conversation is waiting', async () => {
    await renderSupport(buildMessagePage([buildMessage()], { status: 'waiting' }));

    expect(screen.getByText(/You are in the queue/)).toBeOnTheScreen();
  });

  test('names the assigned agent', async () => {
    await renderSupport(buildMessagePage([buildMessage()], { status: 'with_agent', agentName: 'Helena' }));

    expect(screen.getByText('With Helena, advisor')).toBeOnTheScreen();
  });

  test('shows an event with no author', async () => {
    await renderSupport(buildMessagePage([buildMessage({ isEvent: true, text: 'Helena joined' })]));

    expect(screen.getByText('Helena joined')).toBeOnTheScreen();
    expect(screen.queryByText('Assistant')).toBeNull();
  });
});

describe('sending', () => {
  test('sends the typed text, trimmed', async () => {
    const { api } = await renderSupport();

    await sendText(' cade meu saldo\n');

    expect(api.listRequests('POST /messages')[0].body).toEqual({ text: 'cade meu saldo' });
  });

  test.each([
    ['What is my balance?', { text: 'What is my balance?' }],
    ['Talk to a person', { text: 'I want to talk to a person', isHandoffRequest: true }],
  ])('the button "%s" sends its message', async (name, expected) => {
    const { api } = await renderSupport(buildMessagePage([], { suggestedQuestions: ['What is my balance?'] }));

    await pressButton(name);

    expect(api.listRequests('POST /messages')[0].body).toEqual(expected);
  });

  test('shows the progress of a message', async () => {
    await renderSupport(THREAD, NO_RESPONSE);

    await sendText('saldo');

    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  test('cannot send a blank message', async () => {
    await renderSupport();

    await fillField('Message', ' \n');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('explains the length limit instead of truncating pasted text', async () => {
    await renderSupport();

    await fillField('Message', 'a'.repeat(2_001));

    expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
  });

  test('keeps a draft while the screen is closed', async () => {
    await renderSupport();
    await fillField('Message', 'Tenho 200 bois');

    await pressButton('Back');
    await pressButton('Support');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Tenho 200 bois');
  });
});

describe('a message that timed out', () => {
  async function renderFailedMessage() {
    const app = await renderSupport(THREAD, TIMEOUT);
    await sendText('Tenho 200 bois');
    return { ...app, idempotencyKey: listIdempotencyKeys(app.api)[0] };
  }

  test('is sent again with the same idempotency key', async () => {
    const { api, idempotencyKey } = await renderFailedMessage();

    await pressButton('Send again');

    expect(listIdempotencyKeys(api)).toEqual([idempotencyKey, idempotencyKey]);
  });

  test('keeps its idempotency key across a restart', async () => {
    const { adapters, api: firstApi, idempotencyKey } = await renderFailedMessage();
    const { api } = await restartApp({ adapters, responses: firstApi.responses });
    await pressButton('Support');

    await pressButton('Send again');

    expect(listIdempotencyKeys(api)).toEqual([idempotencyKey]);
  });

  test("is replaced by the server's copy if it did arrive", async () => {
    const { api, idempotencyKey } = await renderFailedMessage();
    const stored = buildMessage({ sequenceNumber: 2, author: 'customer', text: 'Tenho 200 bois', idempotencyKey });

    await answerNextPoll(api, buildMessagePage([stored]));

    expect(screen.getAllByText('Tenho 200 bois')).toHaveLength(1);
    expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
  });

  test('can be discarded', async () => {
    await renderFailedMessage();

    await pressButton('Discard');

    expect(screen.queryByText('Tenho 200 bois')).toBeNull();
  });
});

describe('polling and history', () => {
  const listShownTexts = () => screen.getAllByText(/^Text \d+$/).map((element) => element.props.children);
  const buildNumberedPage = (sequenceNumber, nextCursor) =>
    buildMessagePage([buildMessage({ sequenceNumber, text: `Text ${sequenceNumber}` })], { nextCursor });

  test('a poll asks only for messages after the newest one', async () => {
    const { api } = await renderSupport(buildNumberedPage(7));

    await answerNextPoll(api, buildMessagePage());

    expect(api.listRequests('GET /messages').at(-1).params).toEqual({ after: 7 });
  });

  test('a polled message keeps the earlier pages loaded', async () => {
    const { api } = await renderSupport(({ params }) =>
      params?.cursor === '2' ? buildNumberedPage(1) : buildNumberedPage(2, '2'),
    );
    await pressButton('Earlier messages');

    await answerNextPoll(api, ({ params }) => (params.after === 2 ? buildNumberedPage(3) : buildMessagePage()));

    expect(listShownTexts()).toEqual(['Text 3', 'Text 2', 'Text 1']);
  });

  test('more than a page of new messages replaces the cache instead of leaving a gap', async () => {
    const { api } = await renderSupport(buildNumberedPage(1));

    await answerNextPoll(api, buildNumberedPage(60, '60'));

    expect(listShownTexts()).toEqual(['Text 60']);
  });

  test('a change of language reloads the cached messages', async () => {
    const { api } = await renderSupport();
    await act(() => applyLanguage('pt-BR'));

    await answerNextPoll(api, ({ params }) =>
      buildMessagePage(params?.after ? [] : [buildMessage({ text: 'Seu saldo é de R$ 500,00.' })]),
    );

    expect(screen.getByText('Seu saldo é de R$ 500,00.')).toBeOnTheScreen();
  });
});
