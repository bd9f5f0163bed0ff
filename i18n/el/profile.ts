import type { profile as english } from "@/i18n/en/profile";

export const profile: typeof english = {
  signOut: "Αποσύνδεση",
  signingOut: "Αποσύνδεση…",
  signOutTitle: "Αποσύνδεση;",
  signOutMessage: "Τα εισιτήριά σου αφαιρούνται από το κινητό μέχρι να συνδεθείς ξανά.",
};
