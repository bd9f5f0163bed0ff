import type { TeamLinkType } from "@/api/schema";

export const TEAM_LINK_TYPES: readonly TeamLinkType[] = ["facebook", "instagram", "youtube", "web"];

const PROFILE_URL_PREFIXES: Partial<Record<TeamLinkType, string>> = {
  facebook: "https://www.facebook.com/",
  instagram: "https://www.instagram.com/",
  youtube: "https://www.youtube.com/@",
};

const USERNAME_PATTERN = /^@?([\w.-]+)$/;
const SCHEME_PATTERN = /^https?:\/\//i;
const HOST_AND_PATH_PATTERN = /^[^\s/?#@:.]+(\.[^\s/?#@:.]+)+(:\d+)?([/?#]\S*)?$/;

/**
 * Returns the http or https URL for `text`, which is an address with or without its scheme, or a
 * username on the network `type`. Any other text gives null.
 */
export const parseTeamLink = (type: TeamLinkType, text: string): string | null => {
  const address = text.trim();
  const prefix = PROFILE_URL_PREFIXES[type];
  const username = USERNAME_PATTERN.exec(address)?.[1];
  if (prefix && username) {
    return prefix + username;
  }
  const scheme = SCHEME_PATTERN.exec(address)?.[0].toLowerCase() ?? "https://";
  const hostAndPath = address.replace(SCHEME_PATTERN, "");
  return HOST_AND_PATH_PATTERN.test(hostAndPath) ? scheme + hostAndPath : null;
};
