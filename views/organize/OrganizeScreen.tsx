import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useMyFields } from "@/api/fields";
import { Column, IconButton, Screen, SegmentedControl, spacing } from "@/components";
import { ScanQueueStatus } from "@/views/checkIn/ScanQueueStatus";
import { MyFieldsList } from "@/views/field/MyFieldsList";
import { ManagedEventList } from "./ManagedEventList";

export const OrganizeScreen = (): ReactElement => {
  const { t } = useTranslation();
  const fieldsQuery = useMyFields();
  const [segment, setSegment] = useState<"events" | "fields">("events");
  const hasField = Boolean(fieldsQuery.data?.length);

  const newEventAction = {
    title: t("organize.newEvent"),
    onPress: () => router.navigate("/events/new"),
  };
  const addFieldAction = {
    title: t("organize.addField"),
    onPress: () => router.navigate("/fields/new"),
  };
  const action = segment === "events" && hasField ? newEventAction : addFieldAction;

  return (
    <Screen
      kind="tab"
      title={t("common.tabs.organize")}
      actions={
        hasField && (
          <IconButton variant="primary" icon={Plus} label={action.title} onPress={action.onPress} />
        )
      }
    >
      <Column style={{ paddingHorizontal: spacing.lg }}>
        <SegmentedControl
          value={segment}
          onChange={setSegment}
          segments={[
            { value: "events", title: t("organize.events") },
            { value: "fields", title: t("organize.myFields") },
          ]}
        />
        <ScanQueueStatus />
      </Column>
      {segment === "fields" ? (
        <MyFieldsList />
      ) : (
        <ManagedEventList fieldsQuery={fieldsQuery} emptyAction={action} />
      )}
    </Screen>
  );
};
