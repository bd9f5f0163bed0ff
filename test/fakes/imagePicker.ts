export const createFakeImagePicker = () => ({
  requestPermission: jest.fn().mockResolvedValue("granted"),
  pickImage: jest.fn().mockResolvedValue("file:///cache/picked.png"),
  uploadImage: jest.fn().mockRejectedValue(new Error("uploadImage has no mocked response")),
});
