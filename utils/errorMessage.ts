import { i18n } from "@/i18n";
import { ApiError, NetworkError } from "@/models/errors";

/** Returns the text that tells the user about `error`. */
export const getErrorMessage = (error: unknown): string => {
  if (error instanceof ApiError) {
    return error.message;
  }
  return i18n.t(
    error instanceof NetworkError ? `common.errors.${error.reason}` : "common.errors.unexpected",
  );
};
