import { setStringAsync } from "expo-clipboard";
import { showErrorToast, showSuccessToast } from "@/components";
import { i18n } from "@/i18n";

/** Copies `text` to the clipboard and shows the result in a toast. */
export const copyText = (text: string): void => {
  setStringAsync(text).then(() => showSuccessToast(i18n.t("common.copied")), showErrorToast);
};
