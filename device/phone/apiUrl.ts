/** Returns EXPO_PUBLIC_API_URL, which Expo inlines when it bundles the app. */
export const getApiUrl = (): string => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");
  }
  return apiUrl.replace(/\/+$/, "");
};
