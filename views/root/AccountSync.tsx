import type { ReactElement } from "react";
import { useUserSync } from "@/api/account";
import { useMyRegistrations } from "@/api/tickets";
import { CheckInSync } from "@/views/checkIn/CheckInSync";
import { NotificationSync } from "@/views/notifications/NotificationSync";

/** Runs the work that lasts for as long as an account is signed in, on every screen. */
export const AccountSync = (): ReactElement => {
  useUserSync();
  useMyRegistrations();

  return (
    <>
      <NotificationSync />
      <CheckInSync />
    </>
  );
};
