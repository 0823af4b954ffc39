import { buildTransaction } from './account';

export function buildWireRecipient(overrides) {
  return {
    account: {
      name: 'Sementes Horizonte',
      taxId: '12.345.678/0001-95',
      bankCode: '748',
      branch: '0812',
      accountNumber: '20871-4',
    },
    institution: 'Banco Cooperativo Sicredi S.A.',
    isVerified: false,
    ...overrides,
  };
}

export function buildScheduledWire() {
  return buildTransaction({
    id: 'wire-1',
    kind: 'ted_out',
    status: 'pending',
    amountCents: -9_300_00,
    executeAt: '2027-02-10T09:30:00Z',
    recipient: {
      name: 'Sementes Horizonte',
      taxId: '12.345.678/0001-95',
      institution: 'Banco Cooperativo Sicredi S.A.',
    },
    details: { branch: '0812', accountNumber: '20871-4' },
  });
}

export function buildWireOverview(overrides) {
  return { scheduledWires: [], recentRecipients: [buildWireRecipient()], ...overrides };
}

export function buildPixKey(overrides) {
  return { id: 'key-1', type: 'taxId', value: '12345678909', ...overrides };
}

export function buildCharge(overrides) {
  return {
    id: 'charge-1',
    status: 'open',
    amountCents: 4_500_00,
    description: 'Aluguel do pasto',
    pixKey: '12345678909',
    txid: 'K7Q2MZ4XW6TB3HDN',
    brCode:
      '00020126530014br.gov.bcb.pix0111123456789090216Aluguel do pasto52040000530398654074500.005802BR5917Marta Albuquerque6006BRASIL62200516K7Q2MZ4XW6TB3HDN6304B602',
    createdAt: '2027-01-08T12:10:00Z',
    ...overrides,
  };
}

export function buildReceivingOverview(overrides) {
  return {
    keys: [buildPixKey()],
    keyOptions: [
      { type: 'taxId', value: '12345678909', unavailableReason: 'You already have this key.' },
      { type: 'phone', value: '+5566999000187' },
      { type: 'email' },
      { type: 'random' },
    ],
    recentCharges: [],
    wireAccount: {
      name: 'Marta Albuquerque',
      taxId: '123.456.789-09',
      bankCode: '999',
      branch: '0001',
      accountNumber: '100001-2',
    },
    ...overrides,
  };
}
