import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useEvent } from "@/api/events";
import { useShareRegistrationExport } from "@/api/registrationList";
import type { Event } from "@/api/schema";
import { IconButton, QueryView, Screen, showErrorToast } from "@/components";
import { RegistrationList } from "./RegistrationList";

const ExportButton = ({ event }: { event: Event }): ReactElement => {
  const { t } = useTranslation();
  const shareExport = useShareRegistrationExport(event);

  return (
    <IconButton
      icon={Download}
      label={t("registration.list.export")}
      disabled={shareExport.isPending}
      onPress={() => shareExport.mutate(undefined, { onError: showErrorToast })}
    />
  );
};

export const RegistrationsScreen = ({ eventId }: { eventId: string }): ReactElement => {
  const { t } = useTranslation();
  const eventQuery = useEvent(eventId);

  return (
    <Screen
      title={t("organize.registrations")}
      subtitle={eventQuery.data?.title}
      actions={
        eventQuery.data?.viewerRole === "organizer" && <ExportButton event={eventQuery.data} />
      }
    >
      <QueryView query={eventQuery}>
        {(event) => <RegistrationList event={event} refetchEvent={eventQuery.refetch} />}
      </QueryView>
    </Screen>
  );
};
