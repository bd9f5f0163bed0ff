import type { UseMutationResult } from "@tanstack/react-query";
import type { ComponentProps, ReactElement } from "react";
import { ConfirmSheet } from "./ConfirmSheet";
import { showErrorToast, showSuccessToast } from "./Toast";

interface MutationSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  "isBusy" | "onConfirm"
> {
  mutation: UseMutationResult<unknown, Error, void>;
  successMessage: string;
  onSuccess?: () => void;
}

/** A ConfirmSheet that runs `mutation`, shows its result in a toast and closes when it succeeds. */
export const MutationSheet = ({
  mutation,
  successMessage,
  onSuccess,
  ...sheet
}: MutationSheetProps): ReactElement => {
  // Unlike the callbacks of mutate, this also runs when the refetch has unmounted the sheet.
  const handleSuccess = (): void => {
    showSuccessToast(successMessage);
    sheet.onClose();
    onSuccess?.();
  };

  return (
    <ConfirmSheet
      {...sheet}
      isBusy={mutation.isPending}
      onConfirm={() => void mutation.mutateAsync().then(handleSuccess, showErrorToast)}
    />
  );
};
