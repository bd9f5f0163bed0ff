import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactElement } from "react";
import type { Announcement } from "@/api/schema";
import { Card, Icon, ListGroup, Row, Text } from "@/components";
import { useFormatter } from "@/utils/formatter";

export const AnnouncementList = ({
  announcements,
}: {
  announcements: Announcement[];
}): ReactElement => {
  const { formatDateTime } = useFormatter();

  return (
    <ListGroup>
      {announcements.map(({ id, text, createdAt }) => (
        <Card key={id} gap="xs">
          <Row gap="sm">
            <Icon icon={Megaphone} color="accent" size={15} />
            <Text variant="caption">{formatDateTime(createdAt)}</Text>
          </Row>
          <Text selectable>{text}</Text>
        </Card>
      ))}
    </ListGroup>
  );
};
