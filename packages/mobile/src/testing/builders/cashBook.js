export function buildProperty(overrides) {
  return { id: 'property-1', code: '001', name: 'Fazenda Santa Luzia', ...overrides };
}

export function buildAnnotationDetail(overrides) {
  return { properties: [buildProperty()], isTaxIdMissing: true, ...overrides };
}

export function buildCategoryTotals(overrides) {
  return {
    category: 'unclassified',
    isInResult: false,
    entryCount: 0,
    inCount: 0,
    inCents: 0,
    outCents: 0,
    ...overrides,
  };
}

export function buildCashBook(overrides) {
  const totals = { revenueCents: 86_400_00, costCents: 12_750_00, resultCents: 73_650_00 };
  return {
    totals,
    months: [{ startDate: '2027-01-01', totals }],
    categories: [
      buildCategoryTotals({ category: 'cattle_sale', isInResult: true, entryCount: 1, inCount: 1, inCents: 86_400_00 }),
      buildCategoryTotals({ category: 'feed', isInResult: true, entryCount: 2, outCents: 12_750_00 }),
      buildCategoryTotals({ category: 'consortium', entryCount: 1, outCents: 1_170_00 }),
    ],
    properties: [{ totals }],
    unclassified: buildCategoryTotals({ entryCount: 3, outCents: 8_400_00 }),
    ...overrides,
  };
}

export function buildUnclassifiedOverview(overrides) {
  return {
    entryCount: 3,
    counterparties: [
      {
        transactionId: 'transaction-1',
        name: 'Jonas Ribeiro',
        description: 'Cerca',
        entryCount: 3,
        amountCents: -8_400_00,
      },
    ],
    properties: [buildProperty()],
    ...overrides,
  };
}
