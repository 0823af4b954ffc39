export const fakeScanner = {};
