import CircleCheck from "lucide-react-native/icons/circle-check";
import SearchX from "lucide-react-native/icons/search-x";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RegistrationFilter } from "@/api/registrationList";
import type { Event } from "@/api/schema";
import { EmptyState } from "@/components";
import { useEventSharing } from "@/views/eventDetail/useEventSharing";

interface EmptyRegistrationListProps {
  event: Event;
  filter: RegistrationFilter;
  onClearFilter: () => void;
}

export const EmptyRegistrationList = ({
  event,
  filter: { status, search },
  onClearFilter,
}: EmptyRegistrationListProps): ReactElement => {
  const { t } = useTranslation();
  const { shareEvent } = useEventSharing(event);
  const clearAction = { title: t("registration.list.showAll"), onPress: onClearFilter };
  const shareAction = { title: t("registration.list.shareEvent"), onPress: shareEvent };

  if (status === "pending" && !search) {
    return (
      <EmptyState
        icon={CircleCheck}
        title={t("registration.list.noPending")}
        action={clearAction}
      />
    );
  }
  if (status ?? search) {
    return (
      <EmptyState icon={SearchX} title={t("registration.list.noMatch")} action={clearAction} />
    );
  }
  return (
    <EmptyState
      icon={UsersRound}
      title={t("registration.list.empty")}
      action={event.status === "published" ? shareAction : undefined}
    />
  );
};
