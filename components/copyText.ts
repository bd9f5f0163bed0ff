import { setStringAsync } from "expo-clipboard";
import { i18n } from "@/i18n";
import { showErrorToast, showSuccessToast } from "./Toast";

/** Copies `text` to the clipboard and shows the result in a toast. */
export const copyText = (text: string): void => {
  setStringAsync(text).then(() => showSuccessToast(i18n.t("common.copied")), showErrorToast);
};
