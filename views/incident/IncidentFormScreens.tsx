import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type IncidentScope, useDeleteIncident, useIncident } from "@/api/incidents";
import { IconButton, MutationSheet, QueryView, Screen } from "@/components";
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
  const incidentQuery = useIncident(incidentId);
  const deleteIncident = useDeleteIncident(incidentId);
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen
      title={t("incident.form.editTitle")}
      actions={
        incidentQuery.data && (
          <IconButton
            variant="destructive"
            icon={Trash}
            label={t("incident.delete.action")}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      <QueryView query={incidentQuery}>
        {(incident) => <IncidentForm scope={scope} incident={incident} />}
      </QueryView>
      {isDeleting && (
        <MutationSheet
          mutation={deleteIncident}
          icon={Trash}
          title={t("incident.delete.title")}
          message={t("incident.delete.message")}
          confirmTitle={t("incident.delete.action")}
          busyTitle={t("common.deleting")}
          successMessage={t("incident.delete.success")}
          onSuccess={() => router.dismissTo(getIncidentListPath(scope))}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
};
