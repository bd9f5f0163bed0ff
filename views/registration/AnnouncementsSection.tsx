import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Event } from "@/api/schema";
import { Section, TextButton } from "@/components";
import { AnnouncementList } from "./AnnouncementList";

const MAX_VISIBLE_COUNT = 2;

export const AnnouncementsSection = ({ event }: { event: Event }): ReactElement | null => {
  const { t } = useTranslation();
  const { announcements } = event;

  if (announcements.length === 0) {
    return null;
  }
  return (
    <Section
      title={t("organize.announcements")}
      action={
        announcements.length > MAX_VISIBLE_COUNT && (
          <TextButton
            title={t("registration.announcements.seeAll", { total: announcements.length })}
            onPress={() => router.navigate(`/events/${event.id}/announcements`)}
          />
        )
      }
    >
      <AnnouncementList announcements={announcements.slice(0, MAX_VISIBLE_COUNT)} />
    </Section>
  );
};
