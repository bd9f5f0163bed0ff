import type { ReactElement } from "react";
import { buildImageUri } from "@/api/images";
import type { TeamSummary } from "@/api/schema";
import { Avatar } from "@/components";

export const TeamLogo = ({ team, size }: { team: TeamSummary; size?: number }): ReactElement => (
  <Avatar shape="square" name={team.name} imageUri={buildImageUri(team.logoUrl)} size={size} />
);
