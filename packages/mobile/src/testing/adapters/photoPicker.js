export function createFakePhotoPicker() {
  return {
    takePhoto: jest.fn(async () => ({ photo: { uri: 'file:///camera.jpg', file: 'camera photo' } })),
    choosePhoto: jest.fn(async () => ({ photo: { uri: 'file:///gallery.jpg', file: 'gallery photo' } })),
    openSettings: jest.fn(async () => {}),
  };
}
