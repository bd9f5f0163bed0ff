import { router } from "expo-router";
import PenTool from "lucide-react-native/icons/pen-tool";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useSaveField } from "@/api/fields";
import type { Field } from "@/api/schema";
import {
  Button,
  Column,
  DiscardGuard,
  FormTextField,
  ListGroup,
  ListRow,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Section,
  showFormError,
  showSuccessToast,
} from "@/components";
import { parseCoordinates } from "@/utils/coordinates";
import { useDoubleTapGuard } from "@/utils/useDoubleTapGuard";
import { validateName } from "@/utils/validation";
import { formatOutlineSummary } from "@/views/field/fieldText";
import { FieldMapPreview } from "@/views/field/map/FieldMapPreview";
import { DeleteFieldButton } from "./DeleteFieldButton";
import { HotspotsSection } from "./HotspotsSection";
import { MapEditor } from "./MapEditor";
import { PartsSection } from "./PartsSection";
import { PositionInput } from "./PositionInput";
import { type MapEditTarget, buildFieldInput, buildFormValues } from "./fieldForm";

/** Edits `field`, or creates one when it is undefined. */
export const FieldEditor = ({ field }: { field?: Field }): ReactElement => {
  const { t } = useTranslation();
  const saveField = useSaveField(field?.id);
  const form = useForm({ defaultValues: buildFormValues(field) });
  const [coordinates, boundary, parts, hotspots] = useWatch({
    control: form.control,
    name: ["coordinates", "boundary", "parts", "hotspots"],
  });
  const [mapTarget, setMapTarget] = useState<MapEditTarget | null>(null);
  // Save field appears where the Done button of the map editor was.
  const isNewView = useDoubleTapGuard(mapTarget ? "map" : "form");
  const layout = { position: parseCoordinates(coordinates).position, boundary, parts, hotspots };

  const openMapEditor = (target: MapEditTarget): void => {
    if (!layout.position && target.kind !== "position") {
      void form.trigger("coordinates", { shouldFocus: true });
      return;
    }
    Keyboard.dismiss();
    setMapTarget(target);
  };

  const submitForm = form.handleSubmit((values) =>
    saveField.mutate(buildFieldInput(values), {
      onSuccess: ({ id }) => {
        showSuccessToast(t("field.editor.saved"));
        if (field) {
          router.dismissTo(`/fields/${id}`);
        } else {
          router.replace(`/fields/${id}`);
        }
      },
      onError: (error) => showFormError(form, error),
    }),
  );

  return (
    <Column flex>
      <Column
        flex
        importantForAccessibility={mapTarget ? "no-hide-descendants" : "auto"}
        collapsable={false}
      >
        <Screen kind="modal" title={t(field ? "field.editor.editTitle" : "field.editor.newTitle")}>
          <ScreenScrollView>
            <FormTextField
              control={form.control}
              name="name"
              validate={validateName}
              label={t("field.editor.name")}
              autoCapitalize="words"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus("region")}
            />
            <FormTextField
              control={form.control}
              name="region"
              validate={validateName}
              label={t("field.editor.region")}
              placeholder={t("field.editor.regionExample")}
              autoCapitalize="words"
            />
            <PositionInput
              form={form}
              position={layout.position}
              onPickOnMap={() => openMapEditor({ kind: "position" })}
            />
            <Section title={t("field.boundary")} caption={t("field.editor.optional")}>
              <ListGroup>
                {layout.position && <FieldMapPreview layout={layout} height={180} />}
                <ListRow
                  icon={PenTool}
                  title={t(
                    boundary.length > 0 ? "field.editor.editBoundary" : "field.editor.drawBoundary",
                  )}
                  subtitle={formatOutlineSummary(t, boundary) ?? t("field.editor.boundaryHint")}
                  onPress={() => openMapEditor({ kind: "boundary" })}
                />
              </ListGroup>
            </Section>
            <PartsSection
              form={form}
              field={field}
              onDrawPart={(index) => openMapEditor({ kind: "part", index })}
            />
            <HotspotsSection
              hotspots={hotspots}
              onEditHotspot={(index) => openMapEditor({ kind: "hotspot", index })}
            />
            {field && <DeleteFieldButton fieldId={field.id} />}
          </ScreenScrollView>
          <ScreenFooter>
            <Button
              flex
              title={t("field.editor.save")}
              busyTitle={t("common.saving")}
              isBusy={saveField.isPending}
              disabled={isNewView}
              onPress={() => void submitForm()}
            />
          </ScreenFooter>
        </Screen>
      </Column>
      {mapTarget && (
        <MapEditor
          form={form}
          layout={layout}
          target={mapTarget}
          onClose={() => setMapTarget(null)}
        />
      )}
      <DiscardGuard hasChanges={form.formState.isDirty || mapTarget !== null} />
    </Column>
  );
};
