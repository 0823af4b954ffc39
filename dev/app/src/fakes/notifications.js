export const fakeNotifications = {};
