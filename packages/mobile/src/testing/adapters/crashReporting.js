export function createFakeCrashReporting() {
  // An unexpected error is printed, so that a failing test shows its cause.
  return { reportError: jest.fn((error) => console.error(error)), recordNavigation: jest.fn() };
}
