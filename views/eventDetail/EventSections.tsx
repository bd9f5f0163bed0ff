import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import ScanLine from "lucide-react-native/icons/scan-line";
import Settings2 from "lucide-react-native/icons/settings-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Event } from "@/api/schema";
import {
  Avatar,
  Card,
  ListGroup,
  ListRow,
  ProgressBar,
  Row,
  Section,
  Text,
  TextButton,
} from "@/components";
import { EventStatusNotice } from "@/views/event/EventStatusNotice";
import { WeaponTable } from "@/views/event/WeaponTable";
import { EventLocationSection } from "@/views/field/EventLocationSection";
import { NotificationPermissionCard } from "@/views/notifications/NotificationPermissionCard";
import { AnnouncementsSection } from "@/views/registration/AnnouncementsSection";
import { RegistrationCard } from "@/views/registration/RegistrationCard";
import { EventTeamCard } from "@/views/team/EventTeamCard";
import { EventWeatherCard } from "@/views/weather/EventWeatherCard";
import { PyrotechnicsWarning } from "@/views/weather/PyrotechnicsWarning";
import { GrenadeTable } from "./GrenadeTable";
import { ScheduleTimeline } from "./ScheduleTimeline";
import { useEventSharing } from "./useEventSharing";

const CapacityCard = ({ event }: { event: Event }): ReactElement => {
  const { t } = useTranslation();

  return (
    <Card flex gap="xs">
      <Text variant="caption">{t("eventDetail.remainingCapacity")}</Text>
      <Text variant="caption">
        <Text variant="section">{event.remainingCapacity}</Text>{" "}
        {t("eventDetail.ofCapacity", { capacity: event.capacity })}
      </Text>
      <ProgressBar fraction={event.occupiedCount / event.capacity} />
      <Text variant="caption">{t(`eventDetail.approvalModes.${event.approvalMode}`)}</Text>
    </Card>
  );
};

export const EventSections = ({ event }: { event: Event }): ReactElement => {
  const { t } = useTranslation();
  const { addToCalendar } = useEventSharing(event);

  return (
    <>
      <EventStatusNotice event={event} />
      {event.viewerRole !== "player" && (
        <ListGroup>
          {event.viewerRole === "organizer" ? (
            <ListRow
              icon={Settings2}
              title={t("organize.manageEvent")}
              onPress={() => router.dismissTo(`/events/${event.id}/manage`)}
            />
          ) : (
            <ListRow
              icon={ScanLine}
              title={t("organize.scanner")}
              onPress={() => router.navigate(`/events/${event.id}/scanner`)}
            />
          )}
        </ListGroup>
      )}
      <RegistrationCard event={event} />
      {event.myStatus === "pending" && event.status === "published" && (
        <NotificationPermissionCard />
      )}
      <EventTeamCard event={event} />
      <AnnouncementsSection event={event} />
      <Section
        title={t("eventDetail.schedule")}
        action={
          event.status === "published" && (
            <TextButton
              icon={CalendarPlus}
              title={t("eventDetail.addToCalendar")}
              onPress={addToCalendar}
            />
          )
        }
      >
        <ScheduleTimeline event={event} />
      </Section>
      <Row gap="md" align="stretch">
        <CapacityCard event={event} />
        <EventWeatherCard event={event} />
      </Row>
      <PyrotechnicsWarning event={event} />
      {(event.description !== "" || event.organizerName) && (
        <Section title={t("eventDetail.about")}>
          <ListGroup>
            {event.description !== "" && (
              <Card>
                <Text selectable>{event.description}</Text>
              </Card>
            )}
            {event.organizerName && (
              <ListRow
                leading={<Avatar name={event.organizerName} />}
                title={event.organizerName}
                subtitle={t("eventDetail.organizer")}
              />
            )}
          </ListGroup>
        </Section>
      )}
      <Section title={t("event.weaponLimits")} caption={t("event.referenceWeight")}>
        <WeaponTable rules={event.weaponRules} />
      </Section>
      <Section title={t("event.grenadesAndLaunchers")}>
        <GrenadeTable rules={event.grenadeRules} />
      </Section>
      <EventLocationSection event={event} />
    </>
  );
};
