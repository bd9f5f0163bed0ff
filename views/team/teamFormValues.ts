import { buildImageUri } from "@/api/images";
import type { Team, TeamInput, TeamLinkType } from "@/api/schema";
import { i18n } from "@/i18n";
import { TEAM_LINK_TYPES, parseTeamLink } from "@/models/teamLink";
import { type Validator, createLengthValidator } from "@/utils/validation";

interface TeamFormValues extends Record<TeamLinkType, string> {
  name: string;
  description: string;
  logoUri: string | null;
}

export const validateTeamName = createLengthValidator(3, 40);
export const validateDescription = createLengthValidator(0, 4000);
const validateUrlLength = createLengthValidator(0, 500);

export const createLinkValidator =
  (type: TeamLinkType): Validator =>
  (text) => {
    if (text.trim() === "") {
      return undefined;
    }
    const url = parseTeamLink(type, text);
    return url
      ? validateUrlLength(url)
      : i18n.t(type === "web" ? "team.form.invalidWebsite" : "team.form.invalidProfile");
  };

export const buildFormValues = (team?: Team): TeamFormValues => {
  const findUrl = (type: TeamLinkType): string =>
    team?.links.find((link) => link.type === type)?.url ?? "";
  return {
    name: team?.name ?? "",
    description: team?.description ?? "",
    logoUri: buildImageUri(team?.logoUrl) ?? null,
    facebook: findUrl("facebook"),
    instagram: findUrl("instagram"),
    youtube: findUrl("youtube"),
    web: findUrl("web"),
  };
};

export const buildTeamInput = (values: TeamFormValues): TeamInput => ({
  name: values.name,
  description: values.description,
  links: TEAM_LINK_TYPES.flatMap((type) => {
    const url = parseTeamLink(type, values[type]);
    return url ? [{ type, url }] : [];
  }),
});
