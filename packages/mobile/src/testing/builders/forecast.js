export function buildPlannedEntry(overrides) {
  return {
    id: 'entry-1',
    description: 'Adubo',
    direction: 'out',
    amountCents: 300_00,
    startDate: '2027-01-09',
    nextDate: '2027-01-09',
    isMonthly: false,
    ...overrides,
  };
}

export function buildMovement(overrides) {
  return {
    kind: 'planned',
    date: '2027-01-09',
    amountCents: -300_00,
    title: 'Adubo',
    isEstimate: false,
    plannedEntryId: 'entry-1',
    ...overrides,
  };
}

export function buildForecast(overrides) {
  return {
    startDate: '2027-01-08',
    endDate: '2027-01-10',
    balanceCents: 500_00,
    dailyBalancesCents: [500_00, 200_00, 900_00],
    lowestBalanceCents: 200_00,
    lowestBalanceDate: '2027-01-09',
    negativePeriods: [],
    movements: [
      buildMovement(),
      buildMovement({ kind: 'hedge', date: '2027-01-10', amountCents: 700_00, title: 'Cattle', isEstimate: true }),
    ],
    plannedEntries: [buildPlannedEntry()],
    ...overrides,
  };
}
