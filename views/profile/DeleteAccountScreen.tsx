import { router, useIsFocused } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Eraser from "lucide-react-native/icons/eraser";
import Gauge from "lucide-react-native/icons/gauge";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDeleteAccount, useDeletionBlockers } from "@/api/accountDeletion";
import type { DeletionBlocker } from "@/api/schema";
import {
  Button,
  Card,
  Icon,
  ListGroup,
  ListRow,
  MutationSheet,
  QueryView,
  Row,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Section,
  StaleDataNotice,
  Text,
} from "@/components";
import { PendingScansNotice } from "./PendingScansNotice";

const CONSEQUENCES = [
  { key: "personalData", icon: Eraser },
  { key: "registrations", icon: CalendarX },
  { key: "ownedData", icon: Archive },
  { key: "checkIns", icon: Gauge },
] as const;

const BlockerRow = ({
  blocker: { kind, id, name },
}: {
  blocker: DeletionBlocker;
}): ReactElement => {
  const { t } = useTranslation();

  return (
    <ListRow
      edgeColor="warning"
      title={name}
      subtitle={t(`profile.deletion.blockers.${kind}`)}
      onPress={() =>
        router.navigate(kind === "event" ? `/events/${id}/manage` : `/teams/${id}/edit`)
      }
    />
  );
};

export const DeleteAccountScreen = (): ReactElement => {
  const { t } = useTranslation();
  const blockersQuery = useDeletionBlockers(useIsFocused());
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen title={t("profile.deletion.title")}>
      <QueryView query={blockersQuery}>
        {(blockers) => (
          <ScreenScrollView onRefresh={blockersQuery.refetch}>
            <StaleDataNotice query={blockersQuery} />
            {blockers.length > 0 && (
              <Section title={t("profile.deletion.blockersTitle")}>
                <ListGroup>
                  {blockers.map((blocker) => (
                    <BlockerRow key={blocker.id} blocker={blocker} />
                  ))}
                </ListGroup>
              </Section>
            )}
            <Section title={t("profile.deletion.consequencesTitle")}>
              <Card gap="lg">
                {CONSEQUENCES.map(({ key, icon }) => (
                  <Row key={key} gap="md" align="flex-start">
                    <Icon icon={icon} color="textSecondary" />
                    <Text flex>{t(`profile.deletion.consequences.${key}`)}</Text>
                  </Row>
                ))}
              </Card>
            </Section>
          </ScreenScrollView>
        )}
      </QueryView>
      <ScreenFooter>
        <Button
          flex
          variant="danger"
          title={t("profile.deletion.start")}
          disabled={blockersQuery.data?.length !== 0}
          onPress={() => setIsConfirming(true)}
        />
      </ScreenFooter>
      {isConfirming && (
        <MutationSheet
          icon={Trash}
          title={t("profile.deletion.confirmTitle")}
          message={t("profile.deletion.confirmMessage")}
          confirmTitle={t("profile.deletion.confirm")}
          busyTitle={t("common.deleting")}
          mutation={deleteAccount}
          successMessage={t("profile.deletion.done")}
          onClose={() => setIsConfirming(false)}
        >
          <PendingScansNotice consequence={t("profile.deletion.scans")} />
        </MutationSheet>
      )}
    </Screen>
  );
};
