export function createFakeSharing() {
  return {
    shareText: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
    shareTextFile: jest.fn(async () => {}),
    deleteExpiredFiles: jest.fn(),
  };
}
