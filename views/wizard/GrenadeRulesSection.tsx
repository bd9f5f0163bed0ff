import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { GrenadeRule } from "@/api/schema";
import {
  Button,
  Column,
  FormTextField,
  IconButton,
  ListGroup,
  Row,
  Section,
  Sheet,
  SwitchRow,
  spacing,
} from "@/components";
import { completeGrenadeRules } from "@/models/rulePresets";
import { createLengthValidator } from "@/utils/validation";

const validateNote = createLengthValidator(0, 200);

interface GrenadeRuleRowProps {
  rule: GrenadeRule;
  onChange: (rule: GrenadeRule) => void;
}

const GrenadeRuleRow = ({ rule, onChange }: GrenadeRuleRowProps): ReactElement => {
  const { t } = useTranslation();
  const form = useForm({ values: { note: rule.note ?? "" } });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = t(`wizard.rules.grenades.${rule.kind}.${rule.type}`);

  const submitNote = form.handleSubmit(({ note }) => {
    onChange({ ...rule, note: note.trim() || undefined });
    setIsSheetOpen(false);
  });

  return (
    <Row style={{ paddingRight: spacing.sm }}>
      <Column flex>
        <SwitchRow
          title={name}
          subtitle={rule.note}
          value={rule.allowed}
          onChange={(allowed) => onChange({ ...rule, allowed })}
        />
      </Column>
      <IconButton
        variant="raised"
        icon={rule.note ? Pencil : MessageSquarePlus}
        label={t("wizard.rules.editNote", { rule: name })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={name} onClose={() => setIsSheetOpen(false)}>
          <FormTextField
            control={form.control}
            name="note"
            validate={validateNote}
            label={t("wizard.rules.note")}
            placeholder={t("wizard.rules.noteExample")}
            enterKeyHint="done"
            onSubmitEditing={() => void submitNote()}
          />
          <Button title={t("common.done")} onPress={() => void submitNote()} />
        </Sheet>
      )}
    </Row>
  );
};

interface GrenadeRulesSectionProps {
  rules: GrenadeRule[];
  onChange: (rules: GrenadeRule[]) => void;
}

export const GrenadeRulesSection = ({
  rules,
  onChange,
}: GrenadeRulesSectionProps): ReactElement => {
  const { t } = useTranslation();
  const allRules = completeGrenadeRules(rules);

  return (
    <Section title={t("event.grenadesAndLaunchers")}>
      <ListGroup>
        {allRules.map((rule) => (
          <GrenadeRuleRow
            key={`${rule.kind} ${rule.type}`}
            rule={rule}
            onChange={(changedRule) =>
              onChange(allRules.map((other) => (other === rule ? changedRule : other)))
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
};
