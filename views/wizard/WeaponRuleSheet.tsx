import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { WeaponCategory, WeaponRule } from "@/api/schema";
import { Button, Column, FormTextField, Row, Sheet, Text, TextButton } from "@/components";
import { createDefaultWeaponRule } from "@/models/rulePresets";
import {
  WEAPON_RULE_FORMATS,
  type WeaponRuleForm,
  buildWeaponRule,
  createWeaponRuleForm,
  deriveJoules,
} from "@/models/weaponRuleForm";
import { parseNumber } from "@/utils/parseNumber";
import { createNumberValidator, createOptionalNumberValidator } from "@/utils/validation";

interface WeaponRuleSheetProps {
  category: WeaponCategory;
  /** undefined when `category` is not allowed. */
  rule?: WeaponRule;
  /** Called with null to remove the rule. */
  onSave: (rule: WeaponRule | null) => void;
  onClose: () => void;
}

export const WeaponRuleSheet = ({
  category,
  rule,
  onSave,
  onClose,
}: WeaponRuleSheetProps): ReactElement => {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: createWeaponRuleForm(rule ?? createDefaultWeaponRule(category)),
    mode: "onTouched",
  });
  const [fpsText, joulesText] = useWatch({ control: form.control, name: ["maxFps", "maxJoules"] });
  const { value: fps } = parseNumber(fpsText, WEAPON_RULE_FORMATS.maxFps);
  const categoryName = t(`event.weaponCategories.${category}`);

  const submitRule = form.handleSubmit((values) => onSave(buildWeaponRule(category, values)));

  /** An input with a `placeholder` may be empty, and then has the value that `placeholder` shows. */
  const renderInput = (name: keyof WeaponRuleForm, placeholder?: string): ReactElement => {
    const format = WEAPON_RULE_FORMATS[name];
    return (
      <Column flex>
        <FormTextField
          control={form.control}
          name={name}
          validate={
            placeholder ? createOptionalNumberValidator(format) : createNumberValidator(format)
          }
          label={t(`wizard.rules.${name}`)}
          placeholder={placeholder}
          inputMode={format.maxDecimalCount > 0 ? "decimal" : "numeric"}
          selectTextOnFocus
        />
      </Column>
    );
  };

  return (
    <Sheet title={t("wizard.rules.limitsOf", { category: categoryName })} onClose={onClose}>
      <Row gap="md" align="flex-start">
        {renderInput("maxFps")}
        {renderInput("maxJoules", fps ? deriveJoules(fps).toFixed(2) : "–")}
      </Row>
      {joulesText === "" ? (
        <Text variant="caption">{t("wizard.rules.derivedJoules")}</Text>
      ) : (
        <TextButton
          icon={RotateCcw}
          title={t("wizard.rules.resetJoules")}
          onPress={() => form.setValue("maxJoules", "", { shouldValidate: true })}
        />
      )}
      <Row gap="md" align="flex-start">
        {renderInput("minEngagementM", "0")}
        {renderInput("magCapacity", t("event.unlimited"))}
      </Row>
      <Button
        title={rule ? t("common.done") : t("wizard.rules.allow", { category: categoryName })}
        onPress={() => void submitRule()}
      />
      {rule && (
        <Button
          variant="destructive"
          title={t("wizard.rules.forbid", { category: categoryName })}
          onPress={() => onSave(null)}
        />
      )}
    </Sheet>
  );
};
