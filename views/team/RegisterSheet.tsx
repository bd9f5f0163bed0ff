import { router } from "expo-router";
import type { TFunction } from "i18next";
import UserRound from "lucide-react-native/icons/user-round";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Event, TeamRoster } from "@/api/schema";
import { Button, IconCircle, ListGroup, OptionRow, Sheet } from "@/components";
import { isMemberRegistered } from "@/models/teamRoster";
import { useFormatter } from "@/utils/formatter";
import { TeamLogo } from "./TeamLogo";

/** Returns "5 members · 1 already registered". */
export const describeRoster = ({ members }: TeamRoster, t: TFunction): string => {
  const memberCount = t("team.memberCount", { count: members.length });
  const registeredCount = members.filter(isMemberRegistered).length;
  return registeredCount > 0
    ? `${memberCount} · ${t("team.register.registeredCount", { count: registeredCount })}`
    : memberCount;
};

interface RegisterSheetProps {
  event: Event;
  rosters: TeamRoster[];
  title: string;
  onRegisterSelf: () => void;
  onClose: () => void;
}

/** Asks a captain whether to register alone or with one of their teams. */
export const RegisterSheet = ({
  event,
  rosters,
  title,
  onRegisterSelf,
  onClose,
}: RegisterSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { formatFee } = useFormatter();
  const [teamId, setTeamId] = useState<string | null>(null);
  const fee = formatFee(event.feeCents);

  const handleConfirm = (): void => {
    onClose();
    if (teamId) {
      router.navigate(`/teams/${teamId}/register/${event.id}`);
    } else {
      onRegisterSelf();
    }
  };

  return (
    <Sheet
      title={title}
      caption={
        event.remainingCapacity > 0
          ? t("event.remainingCapacity", { count: event.remainingCapacity })
          : t("event.full")
      }
      onClose={onClose}
    >
      <ListGroup>
        <OptionRow
          role="radio"
          leading={<IconCircle icon={UserRound} />}
          title={t("team.register.justMe")}
          subtitle={event.feeCents > 0 ? t("team.register.feeAtField", { fee }) : fee}
          isSelected={teamId === null}
          onPress={() => setTeamId(null)}
        />
        {rosters.map((roster) => (
          <OptionRow
            key={roster.team.id}
            role="radio"
            leading={<TeamLogo team={roster.team} />}
            title={t("team.register.withTeam", { name: roster.team.name })}
            subtitle={describeRoster(roster, t)}
            isSelected={teamId === roster.team.id}
            onPress={() => setTeamId(roster.team.id)}
          />
        ))}
      </ListGroup>
      <Button title={teamId ? t("team.register.chooseMembers") : title} onPress={handleConfirm} />
    </Sheet>
  );
};
