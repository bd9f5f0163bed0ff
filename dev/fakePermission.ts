import AsyncStorage from "@react-native-async-storage/async-storage";
import type { PermissionState } from "@/device/services";

const KEY_PREFIX = "preview.permission.";

interface FakePermission {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
}

/** Grants every request, unless localStorage has "denied" under `preview.permission.<name>`. */
export const createFakePermission = (name: string): FakePermission => {
  const getPermission = async (): Promise<PermissionState> =>
    ((await AsyncStorage.getItem(KEY_PREFIX + name)) ?? "undetermined") as PermissionState;

  return {
    getPermission,
    requestPermission: async () => {
      if ((await getPermission()) === "undetermined") {
        await AsyncStorage.setItem(KEY_PREFIX + name, "granted");
      }
      return getPermission();
    },
  };
};

/** Makes every permission undetermined and restarts the preview. */
export const resetFakePermissions = async (): Promise<void> => {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  window.location.reload();
};
