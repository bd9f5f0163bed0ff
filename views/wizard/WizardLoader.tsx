import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useEvent } from "@/api/events";
import { useMyFields } from "@/api/fields";
import type { Event } from "@/api/schema";
import {
  EmptyState,
  NotFoundState,
  QueryView,
  Screen,
  Skeleton,
  SkeletonBlock,
} from "@/components";
import { hasErrorCode } from "@/models/errors";
import type { OwnedFields } from "./useEventWizard";

const formSkeleton = (
  <Skeleton>
    <SkeletonBlock height={50} />
    <SkeletonBlock height={124} />
    <SkeletonBlock width="40%" height={24} />
    <SkeletonBlock height={150} />
  </Skeleton>
);

interface OwnedFieldsLoaderProps {
  title: string;
  children: (fields: OwnedFields) => ReactElement;
}

/** Renders `children` once the user is known to own a field, and a screen named `title` until then. */
export const OwnedFieldsLoader = ({ title, children }: OwnedFieldsLoaderProps): ReactElement => {
  const { t } = useTranslation();
  const fieldsQuery = useMyFields();
  const [firstField, ...otherFields] = fieldsQuery.data ?? [];

  if (firstField) {
    return children([firstField, ...otherFields]);
  }
  return (
    <Screen kind="modal" title={title}>
      <QueryView query={fieldsQuery} skeleton={formSkeleton}>
        {() => (
          <EmptyState
            icon={Flag}
            title={t("wizard.noFieldTitle")}
            message={t("wizard.noFieldMessage")}
            action={{
              title: t("organize.addField"),
              onPress: () => router.navigate("/fields/new"),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
};

interface OwnedEventLoaderProps {
  title: string;
  eventId: string;
  children: (event: Event) => ReactElement;
}

/** Renders `children` once `eventId` is loaded for its organizer, and a screen named `title` until then. */
export const OwnedEventLoader = ({
  title,
  eventId,
  children,
}: OwnedEventLoaderProps): ReactElement => {
  const eventQuery = useEvent(eventId);
  // A form filled from a cached event would undo the changes made on another phone.
  const isUsable = eventQuery.isFetchedAfterMount && !hasErrorCode(eventQuery.error, "not_found");
  const event = isUsable ? eventQuery.data : undefined;

  if (event?.viewerRole === "organizer") {
    return children(event);
  }
  return (
    <Screen kind="modal" title={title}>
      <QueryView query={{ ...eventQuery, data: event }} skeleton={formSkeleton}>
        {() => <NotFoundState />}
      </QueryView>
    </Screen>
  );
};
