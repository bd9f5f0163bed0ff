import type { TFunction } from "i18next";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { buildImageUri } from "@/api/images";
import type { OrganizerRegistration, Registration } from "@/api/schema";
import { Avatar, Column, Text } from "@/components";

export const getPlayerName = (t: TFunction, { displayName, email }: Registration): string =>
  displayName || email || t("registration.list.deletedAccount");

interface PlayerSummaryProps {
  registration: OrganizerRegistration;
  maxNameLines?: number;
}

/** The avatar, name and record at this field of a player, as the children of a Row. */
export const PlayerSummary = ({
  registration,
  maxNameLines,
  children,
}: PropsWithChildren<PlayerSummaryProps>): ReactElement => {
  const { t } = useTranslation();
  const { userId, email, avatarUrl, earlierCheckInCount } = registration;
  const name = getPlayerName(t, registration);

  return (
    <>
      <Avatar name={name} imageUri={buildImageUri(avatarUrl)} />
      <Column flex>
        <Text variant="rowTitle" numberOfLines={maxNameLines}>
          {name}
        </Text>
        {email && (
          <Text variant="caption">
            {userId
              ? t("registration.list.earlierCheckIns", { count: earlierCheckInCount })
              : t("registration.list.noAccount")}
          </Text>
        )}
        {children}
      </Column>
    </>
  );
};
