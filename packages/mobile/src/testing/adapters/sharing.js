export function createFakeSharing() {
  return { sharePdf: jest.fn(async () => {}) };
}
