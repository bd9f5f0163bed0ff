import { View } from "react-native";

/** A test scans with `fireEvent(screen.getByTestId("camera"), "scan", payload)`. */
export const createFakeScanner = () => ({
  getPermission: jest.fn().mockResolvedValue("granted"),
  requestPermission: jest.fn().mockResolvedValue("granted"),
  QrCamera: (props) => <View testID="camera" {...props} />,
});
