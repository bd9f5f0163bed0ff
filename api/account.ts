import { type UseMutationResult, useMutation, useQuery } from "@tanstack/react-query";
import { type TokenStorage, useDeviceServices } from "@/device/services";
import { resetStores } from "@/stores";
import { useLanguage } from "@/stores/preferences";
import { useSessionStore, useTokenStore } from "@/stores/session";
import { sendRequest } from "./client";
import { invalidateResources, queryClient } from "./queryClient";
import type {
  CodeCredentials,
  PasswordCredentials,
  PasswordUpdate,
  Session,
  User,
  UserUpdate,
} from "./schema";

const SIGN_OUT_TIMEOUT_MS = 3000;

const clearAccountData = (): void => {
  resetStores("account");
  queryClient.clear();
};

const storeSession = async (
  tokenStorage: TokenStorage,
  { token, user }: Session,
): Promise<void> => {
  await tokenStorage.writeToken(token);
  if (useSessionStore.getState().user?.id !== user.id) {
    clearAccountData();
  }
  useTokenStore.setState({ token });
  useSessionStore.setState({ user });
  void queryClient.invalidateQueries();
};

/** Ignores `user` when its response arrives after a sign-out. */
export const storeUser = (user: User): void => {
  if (useSessionStore.getState().user?.id === user.id) {
    useSessionStore.setState({ user });
  }
};

/** Removes the token and the cached data of the account from this phone. */
export const clearSession = async (tokenStorage: TokenStorage): Promise<void> => {
  await tokenStorage.deleteToken();
  useTokenStore.setState({ token: null });
  clearAccountData();
};

export const useRequestCode = (): UseMutationResult<unknown, Error, string> =>
  useMutation({
    mutationFn: (email) =>
      sendRequest((client) => client.POST("/auth/code/request", { body: { email } })),
  });

export const useSignIn = (): UseMutationResult<
  void,
  Error,
  CodeCredentials | PasswordCredentials
> => {
  const { tokenStorage } = useDeviceServices();
  return useMutation({
    mutationFn: async (body) => {
      const session = await sendRequest((client) =>
        "code" in body
          ? client.POST("/auth/code/verify", { body })
          : client.POST("/auth/login", { body }),
      );
      await storeSession(tokenStorage, session);
    },
  });
};

/** Signs out on this phone even when the server cannot be told. */
export const useSignOut = (): UseMutationResult<unknown, Error, void> => {
  const { tokenStorage } = useDeviceServices();
  return useMutation({
    mutationFn: () => sendRequest((client) => client.POST("/auth/logout"), SIGN_OUT_TIMEOUT_MS),
    onSettled: () => clearSession(tokenStorage),
  });
};

export const useUpdateUser = (): UseMutationResult<User, Error, UserUpdate> =>
  useMutation({
    mutationFn: (body) => sendRequest((client) => client.PATCH("/me", { body })),
    // Each response replaces the stored user, so the requests run one at a time.
    scope: { id: "user" },
    onSuccess: (user, { displayName }) => {
      storeUser(user);
      if (displayName) {
        void invalidateResources("registrations", "teams");
      }
    },
  });

export const useSetPassword = (): UseMutationResult<unknown, Error, PasswordUpdate> =>
  useMutation({
    mutationFn: (body) => sendRequest((client) => client.PUT("/me/password", { body })),
  });

/** Keeps the stored user current, and its `locale`, the language of its mail, equal to the app's. */
export const useUserSync = (): void => {
  const locale = useLanguage();
  useQuery({
    queryKey: ["me", locale],
    queryFn: async () => {
      let user = await sendRequest((client) => client.GET("/me"));
      if (user.locale !== locale) {
        user = await sendRequest((client) => client.PATCH("/me", { body: { locale } }));
      }
      storeUser(user);
      return user;
    },
  });
};
