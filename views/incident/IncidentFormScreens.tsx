import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type IncidentScope, useDeleteIncident, useIncident } from "@/api/incidents";
import { IconButton, MutationSheet, QueryView, Screen, hideUntilRefetched } from "@/components";
import { useDismissTo } from "@/utils/useDismissTo";
import { IncidentForm } from "./IncidentForm";
import { getIncidentListPath } from "./incidentPath";

export const NewIncidentScreen = ({ scope }: { scope: IncidentScope }): ReactElement => {
  const { t } = useTranslation();

  return (
    <Screen title={t("incident.form.newTitle")}>
      <IncidentForm scope={scope} />
    </Screen>
  );
};

interface EditIncidentScreenProps {
  scope: IncidentScope;
  incidentId: string;
}

export const EditIncidentScreen = ({
  scope,
  incidentId,
}: EditIncidentScreenProps): ReactElement => {
  const { t } = useTranslation();
  const incidentQuery = hideUntilRefetched(useIncident(incidentId));
  const dismissTo = useDismissTo();
  const deleteIncident = useDeleteIncident(incidentId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t("incident.form.editTitle")}
      actions={
        incidentQuery.data && (
          <IconButton
            variant="destructive"
            icon={Trash}
            label={t("incident.delete.action")}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <QueryView query={incidentQuery}>
        {(incident) => <IncidentForm scope={scope} incident={incident} />}
      </QueryView>
      {isConfirming && (
        <MutationSheet
          mutation={deleteIncident}
          icon={Trash}
          title={t("incident.delete.title")}
          message={t("incident.delete.message")}
          confirmTitle={t("incident.delete.action")}
          busyTitle={t("common.deleting")}
          successMessage={t("incident.delete.success")}
          onSuccess={() => dismissTo(getIncidentListPath(scope))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
};
