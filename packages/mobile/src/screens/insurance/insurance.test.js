import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAcceptedProposal,
  buildClaim,
  buildInsuranceOverview,
  buildIssuedProposal,
  buildProposal,
  buildQuotedProposal,
} from '../../testing/builders/insurance';
import { buildRefusal, NO_RESPONSE, SERVER_ERROR, TIMEOUT } from '../../testing/fakeApi';
import { advanceTime, fillField, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const PROPOSAL_PATH = '/insurance/proposals/proposal-1';

function renderOverview(overrides) {
  return renderScreen('Insurance', { responses: { 'GET /insurance': buildInsuranceOverview(overrides) } });
}

function renderProposal(proposal, responses) {
  return renderScreen('InsuranceProposal', {
    params: { proposalId: proposal.id },
    responses: { [`GET ${PROPOSAL_PATH}`]: proposal, ...responses },
  });
}

/** Makes the write at `actionPath` change the proposal, as the server would. */
function stubProposalWrite(api, actionPath, changedProposal) {
  api.responses[`POST ${PROPOSAL_PATH}/${actionPath}`] = () => {
    api.responses[`GET ${PROPOSAL_PATH}`] = changedProposal;
    return changedProposal;
  };
}

describe('overview', () => {
  test('shows a skeleton on first load', async () => {
    await renderScreen('Insurance', { responses: { 'GET /insurance': NO_RESPONSE } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('offers a retry after a failure', async () => {
    await renderScreen('Insurance', { responses: { 'GET /insurance': SERVER_ERROR } });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test('explains that there are no policies', async () => {
    await renderOverview();

    expect(screen.getByText('No policies in force')).toBeVisible();
  });

  test('omits a type that the customer cannot buy', async () => {
    await renderOverview({ availableTypes: ['crop'] });

    expect(screen.queryByRole('button', { name: 'Life' })).toBeNull();
  });

  test('shows a quote that arrives while the screen is open', async () => {
    const { api } = await renderOverview({ proposals: [buildProposal()] });
    api.responses['GET /insurance'] = buildInsuranceOverview({ proposals: [buildQuotedProposal()] });

    await advanceTime(10_000);

    expect(screen.getByText('R$94,500.00')).toBeVisible();
  });

  test.each([
    ['active', '2027-08-14', 'Until 14 Aug 2027'],
    ['expiring', '2027-01-30', 'Ends in 22 days'],
    ['expiring', '2027-01-09', 'Ends tomorrow'],
    ['expiring', '2027-01-08', 'Last day: 8 Jan 2027'],
    ['expired', '2027-01-07', 'Ended on 7 Jan 2027'],
  ])('describes an %s policy that ends on %s', async (status, endDate, expected) => {
    await renderOverview({ policies: [buildIssuedProposal({ policy: { status }, quote: { endDate } })] });

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('opens an unvisited policy offline', async () => {
    const cache = { insurance: buildInsuranceOverview({ policies: [buildIssuedProposal()] }) };
    await renderScreen('Insurance', { cache, isOffline: true });

    await pressButton(/Soybeans/);

    expect(screen.getByText('AP-7731')).toBeVisible();
  });
});

describe('history', () => {
  test('explains an empty history', async () => {
    await renderScreen('InsuranceHistory', {
      responses: { 'GET /insurance/proposals': { items: [], nextCursor: null } },
    });

    expect(screen.getByText('No proposals yet')).toBeVisible();
  });

  test('loads older proposals', async () => {
    const firstPage = { items: [buildProposal()], nextCursor: 'cursor-1' };
    const lastPage = { items: [buildProposal({ id: 'proposal-2', title: 'Corn · 90 ha' })], nextCursor: null };
    await renderScreen('InsuranceHistory', {
      responses: { 'GET /insurance/proposals': ({ params }) => (params.cursor ? lastPage : firstPage) },
    });

    await pressButton('Show older');

    expect(screen.getByText('Corn · 90 ha')).toBeVisible();
  });
});

describe('proposal', () => {
  const DECLINE = { status: 'declined', declinedAt: '2027-01-07T12:00:00Z', declineReason: 'Fora do zoneamento.' };

  test('dates each past step of the timeline', async () => {
    await renderProposal(buildQuotedProposal());

    expect(screen.getAllByText(/Brasília time/).map((text) => text.props.children)).toEqual([
      '4 Jan 2027, 09:00 (Brasília time)',
      '5 Jan 2027, 09:00 (Brasília time)',
    ]);
  });

  test('shows the reason of a decline', async () => {
    await renderProposal(buildProposal(DECLINE));

    expect(screen.getByText('Fora do zoneamento.')).toBeVisible();
  });

  test('says that a decline after acceptance was refunded', async () => {
    await renderProposal(buildAcceptedProposal(DECLINE));

    expect(screen.getByText('The premium of R$94,500.00 was returned to your account.')).toBeVisible();
  });

  test('is withdrawn after a confirmation', async () => {
    const { api } = await renderProposal(buildProposal());
    stubProposalWrite(api, 'withdraw', buildProposal({ ...DECLINE, declineReason: undefined }));
    await pressButton('Withdraw proposal');

    fireEvent.press(screen.getAllByRole('button', { name: 'Withdraw proposal' }).at(-1));

    expect(await screen.findByText('Withdrawn by you')).toBeVisible();
  });

  test('replaces an expired quote with a new request', async () => {
    const { api } = await renderProposal(buildQuotedProposal({ quote: { isExpired: true } }));
    stubProposalWrite(api, 'resubmit', buildProposal());

    await pressButton('Ask for a new quote');

    expect(screen.getByText('We have your request')).toBeVisible();
  });
});

describe('quote review', () => {
  async function openReview() {
    const { api } = await renderProposal(buildQuotedProposal());
    stubProposalWrite(api, 'accept', buildAcceptedProposal());
    await pressButton('Accept quote');
    return api;
  }

  test('accepts the quote that was reviewed', async () => {
    const api = await openReview();

    await pressButton('Confirm with passkey');

    expect(api.listRequests(`POST ${PROPOSAL_PATH}/accept`)[0].body).toEqual({ quoteId: 'quote-1' });
  });

  test('ends on the accepted proposal', async () => {
    await openReview();

    await pressButton('Confirm with passkey');

    expect(screen.getByText('Quote accepted')).toBeVisible();
  });

  test('cannot be reached with Back after acceptance', async () => {
    await openReview();
    await pressButton('Confirm with passkey');

    await pressButton('Back');

    expect(screen.getByText('Available balance')).toBeVisible();
  });

  test('leads back to the proposal when the quote has expired', async () => {
    const api = await openReview();
    api.responses[`POST ${PROPOSAL_PATH}/accept`] = buildRefusal('insurance_quote_expired', 'Quote expired.');

    await pressButton('Confirm with passkey');

    expect(screen.getByRole('button', { name: 'View proposal' })).toBeVisible();
  });

  test('reports an unknown outcome after a timeout', async () => {
    const api = await openReview();
    api.responses[`POST ${PROPOSAL_PATH}/accept`] = TIMEOUT;

    await pressButton('Confirm with passkey');

    expect(screen.getByText('We do not know the result yet')).toBeVisible();
  });
});

describe('policy', () => {
  test('shares a PDF with the whole contract', async () => {
    const { adapters } = await renderProposal(buildIssuedProposal());

    await pressButton('Share PDF');

    expect(adapters.sharing.sharePdf.mock.calls[0][0].html).toMatch(
      /AP-7731.*Marta Albuquerque.*420 ha.*Campo Firme Seguros.*R\$1,890,000\.00.*R\$94,500\.00.*Seca · Granizo/s,
    );
  });

  test('is renewed with its own fields', async () => {
    const { api } = await renderProposal(buildIssuedProposal({ policy: { status: 'expiring', isRenewalDue: true } }));
    await pressButton('Ask for a renewal');

    await pressButton('Request a quote');

    expect(api.listRequests('POST /insurance/proposals')[0].body).toMatchObject({
      renewedProposalId: 'proposal-1',
      fields: { crop: 'soy', hectares: '420', municipalityCode: '5107925' },
    });
  });

  test('takes no claim notice before its cover starts', async () => {
    await renderProposal(buildIssuedProposal({ policy: { status: 'upcoming' } }));

    expect(screen.queryByRole('button', { name: 'Report a loss' })).toBeNull();
  });

  test("shows the insurer's number of a forwarded claim", async () => {
    const claims = [buildClaim({ forwardedAt: '2027-01-08T13:00:00Z', insurerReference: 'SIN-77' })];
    await renderProposal(buildIssuedProposal({ policy: { claims } }));

    await pressButton(/Forwarded/);

    expect(screen.getByText('SIN-77')).toBeVisible();
  });
});

describe('claim notice', () => {
  async function fillClaimForm(response = buildClaim()) {
    const { api } = await renderProposal(buildIssuedProposal(), { [`POST ${PROPOSAL_PATH}/claims`]: response });
    await pressButton('Report a loss');
    await pressButton('What happened');
    await pressControl('radio', 'Hail');
    await fillField('When it happened', '07012027');
    await fillField('Description', 'Granizo no talhão 3.');
    return api;
  }

  test('gives the crop deadline and the inspection rule', async () => {
    await renderProposal(buildIssuedProposal());

    await pressButton('Report a loss');

    expect(screen.getByText(/within 8 days, and do not harvest the area before the insurer inspects it/)).toBeVisible();
  });

  test('sends what the customer entered', async () => {
    const api = await fillClaimForm();

    await pressButton('Send notice');

    expect(api.listRequests(`POST ${PROPOSAL_PATH}/claims`)[0].body).toEqual({
      event: 'hail',
      eventDate: '2027-01-07',
      description: 'Granizo no talhão 3.',
    });
  });

  test('ends on the protocol number', async () => {
    await fillClaimForm();

    await pressButton('Send notice');

    expect(screen.getByText('2027-000123')).toBeVisible();
  });

  test('explains a date outside the cover', async () => {
    await fillClaimForm(buildRefusal('validation_failed', 'Invalid.', { fields: { eventDate: 'Outside the cover.' } }));

    await pressButton('Send notice');

    expect(screen.getByText('Outside the cover.')).toBeVisible();
  });
});
