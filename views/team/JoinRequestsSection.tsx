import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { buildImageUri } from "@/api/images";
import type { JoinRequest, JoinRequestDecision } from "@/api/schema";
import { useDecideJoinRequest } from "@/api/teamMembers";
import {
  Avatar,
  IconButton,
  ListGroup,
  Row,
  Section,
  showErrorToast,
  showSuccessToast,
} from "@/components";
import { useFormatter } from "@/utils/formatter";
import { useNow } from "@/utils/useNow";
import { WrappingRow } from "./WrappingRow";

const JoinRequestRow = ({ request, now }: { request: JoinRequest; now: number }): ReactElement => {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const decideRequest = useDecideJoinRequest(request);
  const name = request.displayName;

  const sendDecision = (status: JoinRequestDecision["status"]): void =>
    void decideRequest
      .mutateAsync({ status })
      .then(() => showSuccessToast(t(`team.requests.${status}`, { name })), showErrorToast);

  return (
    <WrappingRow
      leading={<Avatar name={name} imageUri={buildImageUri(request.avatarUrl)} />}
      title={name}
      subtitle={t("team.requests.asked", { age: formatAge(request.createdAt, now) })}
      trailing={
        <Row gap="sm">
          <IconButton
            variant="raised"
            icon={X}
            label={t("team.requests.decline", { name })}
            disabled={decideRequest.isPending}
            onPress={() => sendDecision("declined")}
          />
          <IconButton
            variant="primary"
            icon={Check}
            label={t("team.requests.approve", { name })}
            disabled={decideRequest.isPending}
            onPress={() => sendDecision("approved")}
          />
        </Row>
      }
    />
  );
};

export const JoinRequestsSection = ({
  requests,
}: {
  requests: JoinRequest[];
}): ReactElement | null => {
  const { t } = useTranslation();
  const now = useNow();

  return requests.length === 0 ? null : (
    <Section title={t("team.requests.title")}>
      <ListGroup>
        {requests.map((request) => (
          <JoinRequestRow key={request.id} request={request} now={now} />
        ))}
      </ListGroup>
    </Section>
  );
};
