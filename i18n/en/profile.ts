export const profile = {
  signOut: "Sign out",
  signingOut: "Signing out…",
  signOutTitle: "Sign out?",
  signOutMessage: "Your tickets leave this phone until you sign in again.",
};
