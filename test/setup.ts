import { UIManager } from "react-native";
import "react-native-gesture-handler/jestSetup";

// React's development build captures a stack for every element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
// expo-router/testing-library installs this mock; @gorhom/bottom-sheet needs two members that it lacks.
jest.mock("react-native-reanimated/mock", () => {
  const mock = jest.requireActual("react-native-reanimated/mock");
  return { ...mock, makeMutable: mock.useSharedValue, useReducedMotion: () => false };
});
jest.mock("react-native-reanimated", () => jest.requireMock("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

// react-native-maps reads this TurboModule and the AIRGoogleMap view manager at import time.
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
jest.spyOn(UIManager, "hasViewManagerConfig").mockImplementation((name) => name === "AIRGoogleMap");

// The test renderer has no native view handles, and the bottom sheet warns without one.
jest.mock("@gorhom/bottom-sheet/lib/commonjs/utilities/findNodeHandle", () => ({
  findNodeHandle: () => 1,
}));
