export const fakePhotoPicker = {};
