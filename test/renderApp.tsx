import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, renderRouter } from "expo-router/testing-library";
import { configureApiClient } from "@/api/client";
import { queryClient } from "@/api/queryClient";
import { DeviceServicesContext } from "@/device/services";
import { resetStores } from "@/stores";
import { useSessionStore } from "@/stores/session";
import { buildUser } from "./builders";
import { FakeApi } from "./fakeApi";
import { createFakeServices } from "./fakeServices";

beforeEach(async () => {
  resetStores("account");
  resetStores("device");
  queryClient.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

/** Renders the real routes at `url` with fake timers set to `now`. A null `user` is signed out. */
export const renderApp = async (
  url: string,
  {
    api = new FakeApi(),
    services = createFakeServices(),
    user = buildUser(),
    now = "2027-01-09T10:00:00Z",
  } = {},
) => {
  globalThis.fetch = api.fetch;
  configureApiClient(services);
  useSessionStore.setState({ user });
  const { unmount } = renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => (
      <DeviceServicesContext value={services}>{children}</DeviceServicesContext>
    ),
  });
  jest.setSystemTime(new Date(now));
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { api, services, unmount };
};
