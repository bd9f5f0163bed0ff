import NetInfo from "@react-native-community/netinfo";

export const subscribeToConnectivity = (listener: (isOnline: boolean) => void): (() => void) => {
  // netinfo's reachability check polls a Google address on iOS; only the link state is used here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
};
