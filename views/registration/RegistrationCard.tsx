import type { FC } from "react";
import type { Event } from "@/api/schema";

// TODO: implement.
export const RegistrationCard: FC<{ event: Event }> = () => null;
