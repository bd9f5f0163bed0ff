import { type ReactElement, useState } from "react";
import type { Event } from "@/api/schema";
import { useTeamRosters } from "@/api/teamRegistrations";
import { Button } from "@/components";
import { RegisterSheet } from "./RegisterSheet";

interface RegisterButtonProps {
  event: Event;
  title: string;
  busyTitle: string;
  isBusy: boolean;
  onRegisterSelf: () => void;
}

/** Registers a player in one tap, and opens the RegisterSheet for a captain. */
export const RegisterButton = ({
  event,
  title,
  busyTitle,
  isBusy,
  onRegisterSelf,
}: RegisterButtonProps): ReactElement => {
  const { data: rosters = [], isFetching, refetch } = useTeamRosters(event.id);
  const [state, setState] = useState<"idle" | "loading" | "choosing">("idle");

  const chooseFlow = (rosterCount: number): void => {
    setState(rosterCount > 0 ? "choosing" : "idle");
    if (rosterCount === 0) {
      onRegisterSelf();
    }
  };

  const handlePress = async (): Promise<void> => {
    if (rosters.length === 0 && isFetching) {
      // The request in flight may still show that the user is a captain.
      setState("loading");
      chooseFlow((await refetch({ cancelRefetch: false })).data?.length ?? 0);
    } else {
      chooseFlow(rosters.length);
    }
  };

  return (
    <>
      <Button
        flex
        title={title}
        busyTitle={busyTitle}
        isBusy={isBusy || state === "loading"}
        onPress={() => void handlePress()}
      />
      {state === "choosing" && (
        <RegisterSheet
          event={event}
          rosters={rosters}
          title={title}
          onRegisterSelf={onRegisterSelf}
          onClose={() => setState("idle")}
        />
      )}
    </>
  );
};
