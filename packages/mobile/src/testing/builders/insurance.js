export function buildProposal(overrides) {
  return {
    id: 'proposal-1',
    type: 'crop',
    status: 'submitted',
    title: 'Soybeans · 420 ha',
    subtitle: 'Sorriso, MT',
    fields: { crop: 'soy', hectares: '420', municipalityCode: '5107925' },
    fieldRows: [{ label: 'Area', value: '420 ha' }],
    premiumCents: null,
    createdAt: '2027-01-04T12:00:00Z',
    submittedAt: '2027-01-04T12:00:00Z',
    ...overrides,
  };
}

export function buildQuotedProposal({ quote, ...overrides } = {}) {
  return buildProposal({
    status: 'quoted',
    premiumCents: 94_500_00,
    quote: {
      id: 'quote-1',
      insurer: 'Campo Firme Seguros',
      coverageCents: 1_890_000_00,
      deductibleCents: 189_000_00,
      startDate: '2027-01-06',
      endDate: '2027-07-06',
      coveredRisks: ['Seca', 'Granizo'],
      validUntil: '2027-01-18',
      isExpired: false,
      createdAt: '2027-01-05T12:00:00Z',
      ...quote,
    },
    ...overrides,
  });
}

export function buildAcceptedProposal(overrides) {
  return buildQuotedProposal({
    status: 'accepted',
    transactionId: 'transaction-1',
    acceptedAt: '2027-01-06T12:00:00Z',
    ...overrides,
  });
}

export function buildIssuedProposal({ policy, ...overrides } = {}) {
  return buildAcceptedProposal({
    status: 'issued',
    issuedAt: '2027-01-06T15:00:00Z',
    policy: {
      number: 'AP-7731',
      status: 'active',
      isRenewalDue: false,
      claimEvents: ['hail', 'other'],
      claims: [],
      ...policy,
    },
    ...overrides,
  });
}

export function buildClaim(overrides) {
  return {
    id: 'claim-1',
    protocolNumber: '2027-000123',
    event: 'hail',
    eventDate: '2027-01-07',
    description: 'Granizo no talhão 3.',
    createdAt: '2027-01-08T13:00:00Z',
    ...overrides,
  };
}

export function buildInsuranceOverview(overrides) {
  return {
    availableTypes: ['crop', 'livestock', 'machinery', 'transport', 'life'],
    proposals: [],
    policies: [],
    ...overrides,
  };
}
