export function buildBillPreview(overrides) {
  return {
    barcode: '74891168500001170001234500000678900000001010',
    digitableLine: '74891.23450 00000.678904 00000.010108 1 16850000117000',
    amountCents: 1_170_00,
    dueDate: '2027-01-08',
    daysLate: 0,
    finePct: '2',
    fineCents: 0,
    monthlyInterestPct: '1',
    interestCents: 0,
    totalCents: 1_170_00,
    balanceAfterCents: 183_150_55,
    payee: { name: 'Nutrição Campo Bom', taxId: '12.ABC.345/01DE-35', institution: 'Sicredi' },
    isRegistered: true,
    ...overrides,
  };
}

export function buildLateBillPreview(overrides) {
  return buildBillPreview({ daysLate: 15, fineCents: 23_40, interestCents: 5_85, totalCents: 1_199_25, ...overrides });
}
