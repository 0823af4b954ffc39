export function buildFund(overrides) {
  return {
    id: 'fund-1',
    code: 'FCAGRO',
    type: 'fund',
    instrument: 'fund',
    name: 'Fundo Crédito Agro',
    risk: 3,
    minCents: 1_000_00,
    liquidity: 'D+30',
    settlementDays: 30,
    lockMonths: 0,
    taxation: 'withheld',
    unitPrice: '2.5',
    pricedAt: '2027-01-07T20:00:00Z',
    yearReturnPct: '15.2',
    isOpen: true,
    exceedsProfile: false,
    ...overrides,
  };
}

export function buildStock() {
  return buildFund({
    id: 'stock-1',
    type: 'stock',
    instrument: 'stock',
    name: 'Grãos do Cerrado',
    risk: 4,
    taxation: 'self_assessed',
    unitPrice: '37.4',
    exceedsProfile: true,
  });
}

export function buildLca() {
  return buildFund({
    id: 'lca-1',
    type: 'fixed_income',
    instrument: 'lca',
    name: 'LCA Plantio',
    risk: 1,
    liquidity: '6-month lock',
    settlementDays: 0,
    lockMonths: 6,
    taxation: 'exempt',
    cdiPct: '92',
  });
}

function buildHistory() {
  const points = [
    { date: '2026-01-08', value: '20000' },
    { date: '2026-07-08', value: '46600.15' },
    { date: '2027-01-08', value: '50000' },
  ];
  return [
    { period: 'six_months', points: points.slice(1) },
    { period: 'one_year', points },
    { period: 'all', points },
  ];
}

export function buildProductDetail(overrides) {
  return { investorProfile: 'moderate', product: buildFund(), history: buildHistory(), ...overrides };
}

function buildPosition() {
  return {
    id: 'position-1',
    productId: 'fund-1',
    product: buildFund(),
    quantity: '20000',
    costCents: 46_600_00,
    marketValueCents: 50_000_00,
    gainCents: 3_400_00,
  };
}

export function buildLot(overrides) {
  return {
    id: 'lot-1',
    purchasedAt: '2026-07-08T20:00:00Z',
    quantity: '20000',
    costCents: 46_600_00,
    marketValueCents: 50_000_00,
    isLocked: false,
    ...overrides,
  };
}

export function buildPositionDetail(overrides) {
  return {
    position: buildPosition(),
    availableCents: 50_000_00,
    reservedCents: 0,
    lots: [buildLot()],
    history: buildHistory(),
    ...overrides,
  };
}

export function buildPortfolio(overrides) {
  return {
    investorProfile: 'moderate',
    marketValueCents: 50_000_00,
    gainCents: 3_400_00,
    positions: [buildPosition()],
    allocations: [{ type: 'fund', pct: '100' }],
    history: buildHistory(),
    openOrders: [],
    ...overrides,
  };
}

export function buildExecution(overrides) {
  return { isEstimate: true, quantity: '2000', unitPrice: '2.5', refundCents: 0, ...overrides };
}

export function buildSaleExecution() {
  const proceeds = {
    iofCents: 201_38,
    incomeTaxCents: 23_34,
    netCents: 100_080_40,
    paymentDate: '2027-01-18',
    isPaid: false,
  };
  return buildExecution({ isEstimate: false, proceeds });
}

export function buildOrderPreview(overrides) {
  return {
    product: buildFund(),
    side: 'buy',
    amountCents: 5_000_00,
    execution: buildExecution(),
    investorProfile: 'conservative',
    requiresAcknowledgement: false,
    ...overrides,
  };
}

export function buildOrder(overrides) {
  return {
    id: 'order-1',
    productId: 'fund-1',
    product: buildFund(),
    side: 'buy',
    amountCents: 5_000_00,
    status: 'placed',
    execution: buildExecution(),
    isCancellable: false,
    createdAt: '2027-01-08T12:41:07Z',
    ...overrides,
  };
}

export function buildSuitability(assessmentOverrides) {
  return {
    investorProfile: 'moderate',
    maxRisk: 3,
    assessment: { score: 9, maxScore: 18, answeredAt: '2027-01-08T12:30:00Z', ...assessmentOverrides },
  };
}
