import Ban from "lucide-react-native/icons/ban";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { WeaponCategory, WeaponRule } from "@/api/schema";
import { Chip, ChipRow, Column, Text, TextField } from "@/components";
import { WEAPON_CATEGORIES } from "@/models/rules";

const COMMON_BB_WEIGHTS = ["0.20", "0.25", "0.28", "0.30"];

/** The number of role chips that a narrow phone shows without scrolling. */
const VISIBLE_ROLE_COUNT = 4;

interface ChipGroupProps {
  label: string;
  /** Leaves `label` to screen readers. */
  hidesLabel: boolean;
}

const ChipGroup = ({
  label,
  hidesLabel,
  children,
}: PropsWithChildren<ChipGroupProps>): ReactElement => (
  <Column role="radiogroup" aria-label={label}>
    {!hidesLabel && <Text variant="caption">{label}</Text>}
    <ChipRow>{children}</ChipRow>
  </Column>
);

interface RolePickerProps extends Pick<ChipGroupProps, "hidesLabel"> {
  rules: readonly WeaponRule[];
  value: WeaponCategory;
  onChange: (role: WeaponCategory) => void;
}

/** Lists the allowed roles first, and the initial role where it is visible. */
export const RolePicker = ({
  rules,
  value,
  onChange,
  hidesLabel,
}: RolePickerProps): ReactElement => {
  const { t } = useTranslation();
  const [initialRole] = useState(value);
  const allowedRoles = WEAPON_CATEGORIES.filter((role) =>
    rules.some(({ category }) => category === role),
  );
  const isInitialRoleVisible = allowedRoles.slice(0, VISIBLE_ROLE_COUNT).includes(initialRole);
  const leadingRoles = isInitialRoleVisible ? allowedRoles : [initialRole, ...allowedRoles];

  return (
    <ChipGroup label={t("checkIn.chrono.role")} hidesLabel={hidesLabel}>
      {[...new Set([...leadingRoles, ...WEAPON_CATEGORIES])].map((role) => (
        <Chip
          key={role}
          role="radio"
          title={t(`event.weaponCategories.${role}`)}
          icon={allowedRoles.includes(role) ? undefined : Ban}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </ChipGroup>
  );
};

interface BbWeightPickerProps extends Pick<ChipGroupProps, "hidesLabel"> {
  value: string;
  onChange: (text: string) => void;
  error?: string;
}

/** An uncommon initial weight is the first chip, because its input would lengthen the form. */
export const BbWeightPicker = ({
  value,
  onChange,
  error,
  hidesLabel,
}: BbWeightPickerProps): ReactElement => {
  const { t } = useTranslation();
  const [weights] = useState(
    COMMON_BB_WEIGHTS.includes(value) ? COMMON_BB_WEIGHTS : [value, ...COMMON_BB_WEIGHTS],
  );
  const [isCustom, setIsCustom] = useState(false);

  const selectWeight = (weight: string): void => {
    setIsCustom(weight === "");
    onChange(weight);
  };

  return (
    <Column gap="xs">
      <ChipGroup label={t("checkIn.chrono.bbWeight")} hidesLabel={hidesLabel}>
        {weights.map((weight) => (
          <Chip
            key={weight}
            role="radio"
            title={weight}
            isSelected={!isCustom && weight === value}
            onPress={() => selectWeight(weight)}
          />
        ))}
        <Chip
          role="radio"
          title={t("checkIn.chrono.otherWeight")}
          isSelected={isCustom}
          onPress={() => selectWeight("")}
        />
      </ChipGroup>
      {isCustom && (
        <TextField
          label={t("checkIn.chrono.customWeight")}
          hidesLabel
          placeholder={t("checkIn.chrono.customWeight")}
          inputMode="decimal"
          autoFocus
          value={value}
          onChangeText={onChange}
          error={error}
          trailing={<Text color="textSecondary">g</Text>}
        />
      )}
    </Column>
  );
};
