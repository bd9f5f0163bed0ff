import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Event, WeaponCategory, WeaponRule } from "@/api/schema";
import { Chip, ChipRow, Column, ListGroup, ListRow, Notice, Section, Text } from "@/components";
import {
  type EventRules,
  PRESET_NAMES,
  type PresetName,
  RULE_PRESETS,
  findPresetName,
} from "@/models/rulePresets";
import { useFormatter } from "@/utils/formatter";
import { FieldThumbnail } from "@/views/event/FieldThumbnail";
import { WeaponTable } from "@/views/event/WeaponTable";
import { GrenadeRulesSection } from "./GrenadeRulesSection";
import { LastEventChip } from "./LastEventChip";
import { WeaponRuleSheet } from "./WeaponRuleSheet";
import type { WizardState } from "./useEventWizard";

/** The choices of step 1, which a suggestion of the conflict sheet can still change. */
const DetailsSummary = ({ wizard }: { wizard: WizardState }): ReactElement => {
  const { formatShortDate, formatTimeRange } = useFormatter();
  const { values, field, selectedParts, timeRange } = wizard;
  const details = [
    formatShortDate(values.schedule.date),
    timeRange && formatTimeRange(timeRange.arrivalAt, timeRange.endAt),
    selectedParts.map((part) => part.name).join(", "),
  ];

  return (
    <ListGroup>
      <ListRow
        leading={<FieldThumbnail size={40} field={field} bookedParts={selectedParts} />}
        title={values.title}
        subtitle={details.filter(Boolean).join(" · ")}
      />
    </ListGroup>
  );
};

export const RulesStep = ({ wizard }: { wizard: WizardState }): ReactElement => {
  const { t } = useTranslation();
  const { rules } = wizard.values;
  // Where the current rules come from: a preset, another event, or the organizer's own changes.
  const [source, setSource] = useState<PresetName | Event | "custom">(
    () => findPresetName(rules) ?? "custom",
  );
  // Trying a preset must not lose the organizer's own rules.
  const [customRules, setCustomRules] = useState(source === "custom" ? rules : null);
  const [editedCategory, setEditedCategory] = useState<WeaponCategory | null>(null);
  const isFromEvent = typeof source === "object";

  const applyRules = (
    newSource: typeof source,
    { weaponRules, grenadeRules }: EventRules,
  ): void => {
    setSource(newSource);
    wizard.form.setValue("rules", { weaponRules, grenadeRules });
  };

  const changeRules = (changes: Partial<EventRules>): void => {
    setCustomRules({ ...rules, ...changes });
    applyRules("custom", { ...rules, ...changes });
  };

  const replaceEditedRule = (rule: WeaponRule | null): void => {
    const otherRules = rules.weaponRules.filter(({ category }) => category !== editedCategory);
    changeRules({ weaponRules: rule ? [...otherRules, rule] : otherRules });
    setEditedCategory(null);
  };

  return (
    <>
      <DetailsSummary wizard={wizard} />
      <Section title={t("event.weaponLimits")} caption={t("event.referenceWeight")}>
        <Column gap="sm">
          <ChipRow>
            {customRules && (
              <Chip
                role="radio"
                title={t("wizard.rules.sources.custom")}
                isSelected={source === "custom"}
                onPress={() => applyRules("custom", customRules)}
              />
            )}
            {PRESET_NAMES.map((name) => (
              <Chip
                key={name}
                role="radio"
                title={t(`wizard.rules.sources.${name}`)}
                isSelected={source === name}
                onPress={() => applyRules(name, RULE_PRESETS[name])}
              />
            ))}
            <LastEventChip
              ownEventId={wizard.eventId}
              isSelected={isFromEvent}
              onSelect={(event) => applyRules(event, event)}
            />
          </ChipRow>
          <WeaponTable rules={rules.weaponRules} onPressCategory={setEditedCategory} />
          <Text variant="caption">
            {isFromEvent
              ? t("wizard.rules.copiedFrom", { title: source.title })
              : t("wizard.rules.hint")}
          </Text>
        </Column>
        {rules.weaponRules.length === 0 && (
          <Notice icon={TriangleAlert} color="warning" message={t("wizard.rules.noWeapons")} />
        )}
      </Section>
      <GrenadeRulesSection
        rules={rules.grenadeRules}
        onChange={(grenadeRules) => changeRules({ grenadeRules })}
      />
      {editedCategory && (
        <WeaponRuleSheet
          category={editedCategory}
          rule={rules.weaponRules.find(({ category }) => category === editedCategory)}
          onSave={replaceEditedRule}
          onClose={() => setEditedCategory(null)}
        />
      )}
    </>
  );
};
