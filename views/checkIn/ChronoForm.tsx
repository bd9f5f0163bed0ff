import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { Attendee, AttendeeListEvent } from "@/api/schema";
import { Button, Column, InputError } from "@/components";
import type { ScanKind } from "@/models/checkIn";
import {
  BB_WEIGHT_FORMAT,
  type ChronoMeasurement,
  type ChronoResult,
  VELOCITY_FORMATS,
  type VelocityUnit,
  evaluateMeasurement,
  parseFps,
} from "@/models/chrono";
import { useChronoDefaults } from "@/stores/chronoDefaults";
import { recordScan } from "@/stores/scanQueue";
import { parseNumber } from "@/utils/parseNumber";
import { createNumberValidator } from "@/utils/validation";
import { BbWeightPicker, RolePicker } from "./ChronoPickers";
import { LimitNotice } from "./LimitNotice";
import { VelocityField } from "./VelocityField";
import { getAttendeeName } from "./checkInText";
import { useIsHeightLimited } from "./useIsHeightLimited";

const { Success, Warning, Error: Failure } = Haptics.NotificationFeedbackType;

/** The height of the sheet with every label, and with the limit notice above the button. */
const FULL_SHEET_HEIGHT = 450;

export interface SavedScan {
  kind: ScanKind;
  playerName: string;
  result: ChronoResult;
}

interface ChronoFormProps {
  event: AttendeeListEvent;
  attendee: Attendee;
  kind: ScanKind;
  /** Gives the initial role and BB weight, which default to those of the last check-in. */
  previousMeasurement?: ChronoMeasurement;
  /** Called when the scan is on disk. */
  onSaved: (scan: SavedScan) => void;
}

export const ChronoForm = ({
  event,
  attendee,
  kind,
  previousMeasurement,
  onSaved,
}: ChronoFormProps): ReactElement => {
  const { t } = useTranslation();
  const { velocityUnit, ...lastValues } = useChronoDefaults();
  const isCompact = useIsHeightLimited(FULL_SHEET_HEIGHT);
  const initialValues = previousMeasurement ?? lastValues;
  // One id per form makes a double tap one scan.
  const [scanId] = useState(randomUUID);
  const { control, formState, handleSubmit, setError, clearErrors } = useForm({
    defaultValues: {
      role: initialValues.role,
      bbWeight: initialValues.bbWeightG.toFixed(2),
      velocity: "",
    },
  });
  const role = useController({ control, name: "role" }).field;
  const bbWeight = useController({
    control,
    name: "bbWeight",
    rules: { validate: createNumberValidator(BB_WEIGHT_FORMAT) },
  }).field;
  const velocity = useController({
    control,
    name: "velocity",
    rules: { validate: createNumberValidator(VELOCITY_FORMATS[velocityUnit]) },
  }).field;

  const fps = parseFps(velocity.value, velocityUnit);
  const bbWeightG = parseNumber(bbWeight.value, BB_WEIGHT_FORMAT).value;
  const measurement = fps && bbWeightG ? { role: role.value, fps, bbWeightG } : undefined;
  const result = measurement && evaluateMeasurement(measurement, event.weaponRules);

  const changeUnit = (unit: VelocityUnit): void => {
    useChronoDefaults.setState({ velocityUnit: unit });
    clearErrors("velocity");
  };

  const submitForm = handleSubmit(async () => {
    if (!measurement || !result) {
      return;
    }
    const playerName = getAttendeeName(t, attendee);
    try {
      await recordScan({
        ...measurement,
        id: scanId,
        kind,
        eventId: event.id,
        eventTitle: event.title,
        bookingCode: attendee.bookingCode,
        playerName,
        scannedAt: new Date().toISOString(),
      });
    } catch {
      void Haptics.notificationAsync(Failure);
      setError("root", { message: t("checkIn.chrono.writeFailed") });
      return;
    }
    void Haptics.notificationAsync(result.isOverLimit ? Warning : Success);
    Keyboard.dismiss();
    onSaved({ kind, playerName, result });
  });

  const limitNotice = (
    <LimitNotice
      rule={event.weaponRules.find(({ category }) => category === role.value)}
      result={result}
    />
  );

  return (
    <Column gap="sm">
      <RolePicker
        rules={event.weaponRules}
        value={role.value}
        onChange={role.onChange}
        hidesLabel={isCompact}
      />
      <BbWeightPicker
        value={bbWeight.value}
        onChange={bbWeight.onChange}
        hidesLabel={isCompact}
        error={formState.errors.bbWeight?.message}
      />
      <VelocityField
        value={velocity.value}
        onChange={velocity.onChange}
        onSubmit={() => void submitForm()}
        unit={velocityUnit}
        onUnitChange={changeUnit}
        result={result}
        error={formState.errors.velocity?.message}
      />
      {!isCompact && limitNotice}
      {formState.errors.root?.message && <InputError message={formState.errors.root.message} />}
      <Button
        title={t(`checkIn.chrono.${result?.isOverLimit ? "submitFlagged" : "submit"}.${kind}`)}
        busyTitle={t("common.saving")}
        isBusy={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
      {isCompact && limitNotice}
    </Column>
  );
};
