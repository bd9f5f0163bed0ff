import type { ReactElement } from "react";
import { NotFoundState, Screen } from "@/components";

export const NotFoundScreen = (): ReactElement => (
  <Screen>
    <NotFoundState />
  </Screen>
);
