import type { ReactElement } from "react";
import type { Event } from "@/api/schema";
import { Button } from "@/components";

interface RegisterButtonProps {
  event: Event;
  title: string;
  busyTitle: string;
  isBusy: boolean;
  onRegisterSelf: () => void;
}

// TODO: implement.
export const RegisterButton = ({
  title,
  busyTitle,
  isBusy,
  onRegisterSelf,
}: RegisterButtonProps): ReactElement => (
  <Button flex title={title} busyTitle={busyTitle} isBusy={isBusy} onPress={onRegisterSelf} />
);
