export function buildCustomer(overrides) {
  return {
    id: 'customer-1',
    taxId: '12345678909',
    kind: 'individual',
    legalName: 'Marta Albuquerque',
    status: 'active',
    ...overrides,
  };
}

export function buildSessionToken(customerOverrides) {
  return { token: 'token-1', customer: buildCustomer(customerOverrides) };
}

export function buildAccount(overrides) {
  return {
    id: 'account-1',
    branch: '0001',
    number: '100001-2',
    balanceCents: 184_320_55,
    receivableCents: 0,
    ...overrides,
  };
}

export function buildTransaction(overrides) {
  return {
    id: '019b9d7e-52c1-7a40-8f3e-6d1c0b7a94e2',
    kind: 'pix_out',
    amountCents: -2_800_00,
    counterparty: 'Jonas Ribeiro',
    description: 'Conserto da cerca',
    status: 'completed',
    createdAt: '2027-01-08T12:41:07Z',
    completedAt: '2027-01-08T12:41:07Z',
    payer: { name: 'Marta Albuquerque', taxId: '***.456.789-**', institution: 'Porteira' },
    recipient: { name: 'Jonas Ribeiro', taxId: '***.482.117-**', institution: 'Porteira' },
    details: { pixKey: '+5566999000142' },
    ...overrides,
  };
}

export function buildHome(overrides) {
  return {
    customer: buildCustomer(),
    account: buildAccount(),
    dailyBalancesCents: [121_840_55, 150_000_00, 184_320_55],
    recentTransactions: [buildTransaction()],
    actionItems: [],
    unreadNotificationCount: 0,
    ...overrides,
  };
}
