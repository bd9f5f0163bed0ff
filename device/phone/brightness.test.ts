import { AppState } from "react-native";
import { keepScreenBright } from "./brightness";

const mockScreen = { brightness: 0.3, isKeptAwake: false };

jest.mock("expo-brightness", () => ({
  getBrightnessAsync: async () => mockScreen.brightness,
  setBrightnessAsync: async (brightness) => (mockScreen.brightness = await brightness),
  restoreSystemBrightnessAsync: async () => (mockScreen.brightness = 0.3),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async () => (mockScreen.isKeptAwake = true),
  deactivateKeepAwake: async () => (mockScreen.isKeptAwake = false),
}));

const readSettledScreen = () => new Promise((resolve) => setTimeout(() => resolve(mockScreen)));
const emitAppState = (state) => jest.mocked(AppState.addEventListener).mock.lastCall[1](state);

let releaseScreen;

beforeEach(async () => {
  releaseScreen = keepScreenBright();
  await readSettledScreen();
});
afterEach(() => releaseScreen());

test("the screen is at full brightness and stays on", async () => {
  expect(await readSettledScreen()).toEqual({ brightness: 1, isKeptAwake: true });
});

test("releasing restores the screen, also after an immediate second request", async () => {
  releaseScreen();
  keepScreenBright()();

  expect(await readSettledScreen()).toEqual({ brightness: 0.3, isKeptAwake: false });
});

test("leaving the app restores the screen", async () => {
  emitAppState("inactive");

  expect(await readSettledScreen()).toEqual({ brightness: 0.3, isKeptAwake: false });
});

test("returning to the app raises the brightness again", async () => {
  emitAppState("background");
  emitAppState("active");

  expect(await readSettledScreen()).toEqual({ brightness: 1, isKeptAwake: true });
});
