import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { GrenadeKind, GrenadeRule } from "@/api/schema";
import { Badge, Card, Column, ListGroup, Row, Text } from "@/components";
import { GRENADE_KINDS, GRENADE_TYPES } from "@/models/rules";

const GrenadeKindRow = ({
  kind,
  rules,
}: {
  kind: GrenadeKind;
  rules: GrenadeRule[];
}): ReactElement => {
  const { t } = useTranslation();

  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Text weight="semibold">{t(`event.grenadeKinds.${kind}`)}</Text>
        <Row gap="md">
          {GRENADE_TYPES.map((type) => (
            <Column key={type} accessible gap="xs" align="center" style={{ minWidth: 58 }}>
              <Text variant="badge" color="textSecondary">
                {t(`event.grenadeTypes.${type}`)}
              </Text>
              {rules.some((rule) => rule.type === type && rule.allowed) ? (
                <Badge color="success" icon={Check} title={t("common.yes")} />
              ) : (
                <Badge color="error" icon={X} title={t("common.no")} />
              )}
            </Column>
          ))}
        </Row>
      </Row>
      {rules
        .filter((rule) => rule.note)
        .map((rule) => (
          <Text key={rule.type} variant="caption">
            {t(`event.grenadeTypes.${rule.type}`)}: {rule.note}
          </Text>
        ))}
    </Card>
  );
};

/** Shows all six combinations; one without a rule is not allowed. */
export const GrenadeTable = ({ rules }: { rules: GrenadeRule[] }): ReactElement => (
  <ListGroup>
    {GRENADE_KINDS.map((kind) => (
      <GrenadeKindRow key={kind} kind={kind} rules={rules.filter((rule) => rule.kind === kind)} />
    ))}
  </ListGroup>
);
