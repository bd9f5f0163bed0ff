// TODO: implement.
export const createFakeImagePicker = () => ({});
