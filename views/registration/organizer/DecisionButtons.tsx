import Check from "lucide-react-native/icons/check";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Decision } from "@/api/registrationDecisions";
import type { RegistrationReference } from "@/api/schema";
import { Button } from "@/components";
import { type DecisionStatus, allowsDecision } from "@/models/registration";

interface DecisionButtonsProps {
  registrations: RegistrationReference[];
  showsCount?: boolean;
  /** The status of the decision that is being sent. */
  busyStatus: DecisionStatus | undefined;
  onDecide: (decision: Decision) => void;
}

/** At most two buttons, each of which applies to the `registrations` that allow its decision. */
export const DecisionButtons = ({
  registrations,
  showsCount,
  busyStatus,
  onDecide,
}: DecisionButtonsProps): ReactElement => {
  const { t } = useTranslation();

  const renderButton = (
    status: DecisionStatus,
    isPrimary: boolean,
    buttonProps: Partial<ComponentProps<typeof Button>>,
  ): ReactElement | null => {
    const eligible = registrations.filter((item) => allowsDecision(item.status, status));
    const title = t(`registration.decisions.${status}.action`);
    return eligible.length === 0 ? null : (
      <Button
        flex={isPrimary}
        title={showsCount && isPrimary ? `${title} ${eligible.length}` : title}
        busyTitle={t(`registration.decisions.${status}.busy`)}
        isBusy={busyStatus === status}
        disabled={busyStatus !== undefined}
        onPress={() => onDecide({ registrations: eligible, status })}
        {...buttonProps}
      />
    );
  };
  const approveButton = renderButton("approved", true, { icon: Check });
  const isOnlyButton = approveButton === null;

  return (
    <>
      {renderButton("rejected", isOnlyButton, { variant: "destructive" }) ??
        renderButton("pending", isOnlyButton, { variant: "secondary" })}
      {approveButton}
    </>
  );
};
