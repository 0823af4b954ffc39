export function buildHedgePreview(overrides) {
  return {
    kind: 'commodity',
    underlying: 'cattle',
    quantity: '3300',
    unit: 'arroba',
    direction: 'sell',
    maturity: '2027-05-31',
    fixingDate: '2027-05-28',
    ...overrides,
  };
}

export function buildHedge(overrides) {
  return {
    ...buildHedgePreview(),
    id: 'hedge-1',
    status: 'requested',
    requestedAt: '2027-01-08T12:50:00Z',
    ...overrides,
  };
}

/** It expires 12 minutes and 30 seconds after the tests' start time. */
export function buildHedgeQuote(overrides) {
  return {
    id: 'quote-1',
    hedgeRequestId: 'hedge-1',
    price: '330',
    lockedPrice: '330',
    lockedValueCents: 1_089_000_00,
    createdAt: '2027-01-08T12:57:30Z',
    expiresAt: '2027-01-08T13:12:30Z',
    scenarios: [
      { changePct: '-20', marketPrice: '264', marketValueCents: 871_200_00, resultCents: 217_800_00 },
      { changePct: '-10', marketPrice: '297', marketValueCents: 980_100_00, resultCents: 108_900_00 },
      { changePct: '10', marketPrice: '363', marketValueCents: 1_197_900_00, resultCents: -108_900_00 },
      { changePct: '20', marketPrice: '396', marketValueCents: 1_306_800_00, resultCents: -217_800_00 },
    ],
    ...overrides,
  };
}

export function buildQuotedHedge(overrides) {
  return buildHedge({ status: 'quoted', quote: buildHedgeQuote(), ...overrides });
}

export function buildHedgeContract(overrides) {
  return buildQuotedHedge({
    status: 'accepted',
    acceptedAt: '2027-01-08T13:00:00Z',
    result: { marketPrice: '322.5', date: '2027-01-07', amountCents: 24_750_00 },
    ...overrides,
  });
}

export function buildFxRate(overrides) {
  return { base: 'USD', quote: 'BRL', rate: '5.412', date: '2027-01-07', ...overrides };
}

export function buildReferencePrice(overrides) {
  return { symbol: 'USD', price: '5.412', date: '2027-01-07', changePct: '0.42', isOutdated: false, ...overrides };
}

export function buildHedgeOverview(overrides) {
  return {
    referencePrices: [buildReferencePrice(), buildReferencePrice({ symbol: 'soy', price: '131.4', changePct: '-0.3' })],
    dollarHistory: [buildFxRate(), buildFxRate({ rate: '5.3894', date: '2027-01-06' })],
    openHedges: [],
    receivableCents: 0,
    ...overrides,
  };
}

export function buildHedgeMaturities() {
  return { earliest: '2027-01-12', latest: '2029-01-31', targetMonths: [{ month: '2027-05', maturity: '2027-05-31' }] };
}
