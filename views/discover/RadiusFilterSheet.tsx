import House from "lucide-react-native/icons/house";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ListGroup, ListRow, Row, Sheet, Text, spacing } from "@/components";
import { setDiscoverFilters } from "@/stores/discoverFilters";
import { useFormatter } from "@/utils/formatter";
import { LocationFailureNotice } from "./LocationFailureNotice";
import type { DiscoverSearch } from "./useDiscoverSearch";
import { useRequestLocation } from "./usePhoneLocation";
import { useHomePosition } from "./useUserPosition";

const RADIUS_OPTIONS_KM = [25, 50, 100, 200, 400, null];

interface RadiusFilterSheetProps {
  search: DiscoverSearch;
  onEditHome: () => void;
  onClose: () => void;
}

export const RadiusFilterSheet = ({
  search: { position, params },
  onEditHome,
  onClose,
}: RadiusFilterSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const homePosition = useHomePosition();
  const locationRequest = useRequestLocation();
  const usesPhone = position?.source === "phone";
  const homeCaption = usesPhone ? t("discover.origin.fallback") : t("discover.origin.active");

  const selectRadius = (radiusKm: number | null): void => {
    setDiscoverFilters({ radiusKm, field: null });
    onClose();
  };

  return (
    <Sheet title={t("discover.distance")} onClose={onClose}>
      {position ? (
        <Row wrap role="radiogroup" style={{ columnGap: spacing.sm }}>
          {RADIUS_OPTIONS_KM.map((radiusKm) => (
            <Chip
              key={radiusKm}
              role="radio"
              title={radiusKm ? formatDistance(radiusKm) : t("discover.allOfGreece")}
              isSelected={radiusKm === (params.radiusKm ?? null)}
              onPress={() => selectRadius(radiusKm)}
            />
          ))}
        </Row>
      ) : (
        <Text color="textSecondary">{t("discover.origin.missingHint")}</Text>
      )}
      <ListGroup>
        {usesPhone ? (
          <ListRow
            icon={Navigation}
            title={t("discover.location.title")}
            subtitle={t("discover.origin.active")}
          />
        ) : (
          <ListRow
            icon={Navigation}
            title={t(`discover.location.${locationRequest.isPending ? "locating" : "use"}`)}
            onPress={() => locationRequest.mutate()}
          />
        )}
        <ListRow
          icon={House}
          title={t("discover.home.title")}
          subtitle={homePosition ? homeCaption : t("discover.home.notSet")}
          onPress={onEditHome}
        />
      </ListGroup>
      {!usesPhone && <LocationFailureNotice request={locationRequest} />}
    </Sheet>
  );
};
