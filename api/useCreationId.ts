import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { CreationId } from "./schema";

/** Returns one id while a form is mounted, so that saving again after a lost response adds no copy. */
export const useCreationId = (): CreationId => {
  const [creationId] = useState(randomUUID);
  return creationId;
};
