import { type Href, router, useNavigation } from "expo-router";

/** Returns `router.dismissTo` for use after a request. It does nothing once the user has left the screen. */
export const useDismissTo = (): ((href: Href) => void) => {
  const navigation = useNavigation();

  return (href) => {
    if (navigation.isFocused()) {
      router.dismissTo(href);
    }
  };
};
