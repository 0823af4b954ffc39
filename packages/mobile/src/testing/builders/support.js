/** @returns {import('../../services/api/schema').SupportMessage} */
export function buildMessage({ sequenceNumber = 1, ...overrides } = {}) {
  return {
    id: `message-${sequenceNumber}`,
    customerId: 'customer-1',
    sequenceNumber,
    author: 'bot',
    text: 'Your balance is R$500.00.',
    isEvent: false,
    sentAt: '2027-01-08T12:55:00Z',
    ...overrides,
  };
}

/** @returns {import('../../services/api/schema').SupportMessagePage} */
export function buildMessagePage(items = [], { nextCursor = null, ...conversation } = {}) {
  return { conversation: { status: 'bot', suggestedQuestions: [], ...conversation }, items, nextCursor };
}
