export const fakeCrashReporting = {
  // Raises the window's error event, which fails a browser test.
  reportError: (error) => window.reportError(error),
  recordNavigation() {},
};
