import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { WeaponCategory, WeaponRule } from "@/api/schema";
import { Icon, ListGroup, MIN_TOUCH_SIZE, Pressable, Row, Text } from "@/components";
import { WEAPON_CATEGORIES } from "@/models/rules";

const COLUMNS = ["maxFps", "maxJoules", "minEngagementM", "magCapacity"] as const;
const COLUMN_WEIGHTS = { maxFps: 3, maxJoules: 4, minEngagementM: 5.5, magCapacity: 4.5 };
const CHEVRON_SIZE = 16;

interface WeaponRowProps {
  category: WeaponCategory;
  rule?: WeaponRule;
  onPress?: (category: WeaponCategory) => void;
}

const WeaponRow = ({ category, rule, onPress }: WeaponRowProps): ReactElement => {
  const { t } = useTranslation();
  const name = t(`event.weaponCategories.${category}`);
  const cells = rule && {
    maxFps: rule.maxFps,
    maxJoules: rule.maxJoules.toFixed(2),
    minEngagementM: t("common.meters", { value: rule.minEngagementM }),
    magCapacity: rule.magCapacity,
  };
  const spokenValues = cells
    ? COLUMNS.map(
        (column) =>
          `${t(`event.weaponColumns.${column}`)} ${cells[column] ?? t("event.unlimited")}`,
      ).join(", ")
    : t("event.notAllowed");
  const label = `${name}: ${spokenValues}`;

  const content = (
    <Row gap="xs" style={[styles.row, { minHeight: MIN_TOUCH_SIZE }]}>
      <Text weight="semibold" color={cells ? "text" : "textSecondary"} style={styles.name}>
        {name}
      </Text>
      {cells ? (
        COLUMNS.map((column) => (
          <Text key={column} align="right" style={{ flex: COLUMN_WEIGHTS[column] }}>
            {cells[column] ?? "∞"}
          </Text>
        ))
      ) : (
        <Text flex variant="caption" align="right">
          {t("event.notAllowed")}
        </Text>
      )}
      {onPress && <Icon icon={ChevronRight} color="textSecondary" size={CHEVRON_SIZE} />}
    </Row>
  );

  return onPress ? (
    <Pressable aria-label={label} onPress={() => onPress(category)}>
      {content}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
};

interface WeaponTableProps {
  rules: readonly WeaponRule[];
  /** Makes each row a button. */
  onPressCategory?: (category: WeaponCategory) => void;
}

/** Lists all eight categories; one without a rule reads "Not allowed". */
export const WeaponTable = ({ rules, onPressCategory }: WeaponTableProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <Row aria-hidden gap="xs" style={styles.row}>
        <Text variant="badge" color="textSecondary" style={styles.name}>
          {t("event.weaponColumns.category")}
        </Text>
        {COLUMNS.map((column) => (
          <Text
            key={column}
            variant="badge"
            color="textSecondary"
            align="right"
            style={{ flex: COLUMN_WEIGHTS[column] }}
          >
            {t(`event.weaponColumns.${column}`)}
          </Text>
        ))}
        {onPressCategory && <View style={{ width: CHEVRON_SIZE }} />}
      </Row>
      {WEAPON_CATEGORIES.map((category) => (
        <WeaponRow
          key={category}
          category={category}
          rule={rules.find((rule) => rule.category === category)}
          onPress={onPressCategory}
        />
      ))}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 9 },
  name: { minWidth: 62 },
});
