export function buildGroup(overrides) {
  return {
    id: 'group-1',
    name: 'Gado 100',
    category: 'cattle',
    creditValueCents: 100_000_00,
    termMonths: 100,
    adminFeePct: '15',
    reserveFundPct: '2',
    instalmentCents: 1_170_00,
    slotsTotal: 100,
    slotsOpen: 38,
    nextDrawAt: '2027-01-20T22:00:00Z',
    bidCutoffAt: '2027-01-19T21:00:00Z',
    ...overrides,
  };
}

export function buildGroupDetail(overrides) {
  return {
    group: buildGroup(),
    instalmentSplit: { commonFundCents: 1_000_00, adminFeeCents: 150_00, reserveFundCents: 20_00 },
    totalCents: 117_000_00,
    costPct: '17',
    secondDueDate: '2027-02-15',
    lastDueDate: '2035-04-15',
    draws: [],
    contractClauses: buildContract().clauses,
    ...overrides,
  };
}

export function buildContract() {
  return {
    quotaNumber: 42,
    groupName: 'Gado 100',
    creditValueCents: 100_000_00,
    memberName: 'Marta Albuquerque',
    memberTaxId: '123.456.789-09',
    acceptedAt: '2027-01-08T13:00:00Z',
    clauses: [{ title: 'Draws', text: 'There is one draw a month.' }],
  };
}

export function buildInstalment(overrides) {
  return {
    number: 11,
    dueDate: '2027-01-15',
    status: 'due',
    amountCents: 1_170_00,
    fineCents: 0,
    interestCents: 0,
    totalCents: 1_170_00,
    ...overrides,
  };
}

export function buildQuota(overrides) {
  return {
    id: 'quota-1',
    number: 42,
    status: 'active',
    group: buildGroup(),
    instalmentCents: 1_170_00,
    paidCount: 10,
    dueCount: 90,
    overdueCount: 0,
    debtCents: 105_300_00,
    isAutoDebitEnabled: false,
    letterValueCents: 0,
    letterAvailableCents: 0,
    nextInstalment: buildInstalment(),
    ...overrides,
  };
}

export function buildOverdueQuota() {
  return buildQuota({
    overdueCount: 1,
    nextInstalment: buildInstalment({
      dueDate: '2026-12-24',
      status: 'overdue',
      fineCents: 23_40,
      interestCents: 5_85,
      totalCents: 1_199_25,
    }),
    bidRefusal: { code: 'instalment_overdue', message: 'This quota has an overdue instalment.' },
  });
}

export function buildAwardedQuota(overrides) {
  return buildQuota({ status: 'awarded', letterValueCents: 70_000_00, letterAvailableCents: 28_000_00, ...overrides });
}

export function buildQuotaDetail(overrides) {
  return {
    quota: buildQuota(),
    maxFreeBidPct: '50',
    maxEmbeddedBidPct: '30',
    nextDrawCommitment: buildDraw().commitment,
    draws: [
      { id: 'draw-1', drawAt: '2026-12-20T22:00:00Z', awardCount: 1, winningBidPct: '25' },
      { id: 'draw-2', drawAt: '2026-11-20T22:00:00Z', awardCount: 2, winningBidPct: '34' },
      { id: 'draw-3', drawAt: '2026-10-20T22:00:00Z', awardCount: 0 },
    ],
    cancellationRefund: { amountCents: 10_000_00, date: '2034-06-15', isPaid: false },
    ...overrides,
  };
}

export function buildBid(overrides) {
  return {
    id: 'bid-1',
    quotaId: 'quota-1',
    pct: '30',
    embedded: true,
    drawAt: '2027-01-20T22:00:00Z',
    status: 'placed',
    amountCents: 30_000_00,
    letterValueCents: 70_000_00,
    ...overrides,
  };
}

export function buildBidPreview(overrides) {
  return {
    amountCents: 30_000_00,
    accountDebitCents: 0,
    letterValueCents: 70_000_00,
    dueCount: 65,
    lastInstalmentCents: 420_00,
    totalPaidCents: 87_000_00,
    effectiveCostPct: '24.3',
    isCoveredByBalance: true,
    ...overrides,
  };
}

/** The commitment and the order are what sha256sum gives for the seed. */
export function buildDraw(overrides) {
  return {
    id: 'draw-1',
    groupName: 'Gado 100',
    drawAt: '2026-12-20T22:00:00Z',
    commitment: '9ff807771f08be9d21caa4716f260a22ea414fe2b2d2bb249bb0e9c87d83821e',
    seed: 'ca978112ca1bbdcafac231b39a23dc4d',
    lotteryOrder: [3, 2, 1, 5, 4],
    awards: [{ quotaNumber: 5, kind: 'bid' }],
    ownQuotas: [{ id: 'quota-1', number: 2 }],
    winningBidPct: '25',
    ...overrides,
  };
}

export function buildDisbursement(overrides) {
  return {
    id: 'disbursement-1',
    quotaId: 'quota-1',
    seller: 'Fazenda Santa Luzia',
    sellerTaxId: '12.345.678/0001-95',
    invoiceNumber: '4821',
    invoiceCents: 42_000_00,
    status: 'requested',
    createdAt: '2027-01-08T12:10:00Z',
    updatedAt: '2027-01-08T12:10:00Z',
    ...overrides,
  };
}

export function buildCreditLetter(overrides) {
  return {
    quota: buildAwardedQuota(),
    appliedCents: 0,
    remainderToDebtCents: 28_000_00,
    remainderToAccountCents: 0,
    dueCountAfterRemainder: 67,
    disbursements: [buildDisbursement()],
    ...overrides,
  };
}
