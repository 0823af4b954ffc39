import { buildCustomer } from './account';

export function buildApplication({ status = 'pending_review', ...overrides } = {}) {
  return {
    customer: buildCustomer({ status }),
    birthDate: '1978-05-14',
    phone: '+5566999000187',
    activity: 'cattle',
    submittedAt: '2027-01-08T12:41:07Z',
    ...overrides,
  };
}

export function buildRecoveryProgress(overrides) {
  return {
    status: 'pending',
    code: '482913',
    createdAt: '2027-01-08T13:00:00Z',
    expiresAt: '2027-01-11T13:00:00Z',
    ...overrides,
  };
}
