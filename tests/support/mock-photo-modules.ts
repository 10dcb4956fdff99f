jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

// Stands in for the native image code: the "edited" photo is the picked file, unchanged.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      const image = { width: 1200, height: 1600, saveAsync: async () => ({ uri }), release() {} };
      const context = {
        rotate: () => context,
        crop: () => context,
        resize: () => context,
        renderAsync: async () => image,
        release() {},
      };
      return context;
    },
  },
}));
