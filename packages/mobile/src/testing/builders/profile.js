export function buildPasskey(overrides) {
  return {
    id: 'passkey-1',
    name: 'Moto G',
    createdAt: '2025-12-04T11:00:00Z',
    isCurrent: true,
    isRemovable: false,
    ...overrides,
  };
}

export function buildDevice(overrides) {
  return {
    id: 'device-1',
    name: 'Moto G',
    passkeyName: 'Moto G',
    signedInAt: '2027-01-08T11:05:00Z',
    lastActiveAt: '2027-01-08T12:58:00Z',
    isCurrent: true,
    ...overrides,
  };
}

export function buildProfile(overrides) {
  return {
    legalName: 'Marta Albuquerque',
    taxId: '12345678909',
    kind: 'individual',
    birthDate: '1978-05-14',
    phone: '+5566999000187',
    activity: 'mixed',
    createdAt: '2025-12-04T11:00:00Z',
    branch: '0001',
    accountNumber: '100001-2',
    nightLimitCents: 1_000_00,
    passkeys: [buildPasskey()],
    devices: [buildDevice()],
    ...overrides,
  };
}
