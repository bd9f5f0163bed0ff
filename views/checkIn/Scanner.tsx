import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import CameraOff from "lucide-react-native/icons/camera-off";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { Button, ListGroup, ListRow, type QueryState, Text, goBack } from "@/components";
import { useDeviceServices } from "@/device/services";
import { AttendeeListLink } from "./AttendeeListLink";
import { CameraPane } from "./CameraPane";
import type { SavedScan } from "./ChronoForm";
import { SavedScanNotice, formatSavedScan } from "./SavedScanNotice";
import { ScanQueueStatus } from "./ScanQueueStatus";
import { ScanResultSheet } from "./ScanResultSheet";
import { SearchPane } from "./SearchPane";
import type { Attendance } from "./useAttendance";
import { useCameraPermission } from "./useCameraPermission";
import { useTicketLookup } from "./useTicketLookup";

interface CameraProblemRowProps {
  problem: "denied" | "failed";
  onPress: () => void;
}

const CameraProblemRow = ({ problem, onPress }: CameraProblemRowProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        icon={CameraOff}
        titleColor="warning"
        title={t(`checkIn.scanner.cameraProblems.${problem}`)}
        subtitle={t(`checkIn.scanner.cameraProblemHints.${problem}`)}
        onPress={onPress}
      />
    </ListGroup>
  );
};

/** Takes tickets from the camera, or from the search when the user asks or the camera is off. */
export const Scanner = ({
  query,
}: {
  query: QueryState<Attendance> & { data: Attendance };
}): ReactElement => {
  const { t } = useTranslation();
  const { openSettings } = useDeviceServices();
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const attendance = query.data;
  const { lookup, openLookup, closeLookup, handleCameraScan } = useTicketLookup(
    attendance,
    query.refetch,
  );
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  /** null while the user has not asked for the search. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [lastScan, setLastScan] = useState<SavedScan | null>(null);

  const { checkedInCount, attendeeCount } = attendance;
  const subtitle = t("checkIn.progress", { checkedInCount, attendeeCount });
  const isCameraUsable = permission !== "denied" && !hasCameraFailed;

  const handleSaved = (scan: SavedScan): void => {
    AccessibilityInfo.announceForAccessibility(formatSavedScan(t, scan));
    setLastScan(scan);
    setSearchText(null);
    closeLookup();
  };

  return (
    <>
      {isCameraUsable && searchText === null ? (
        <CameraPane
          subtitle={subtitle}
          hasPermission={permission === "granted"}
          onScan={handleCameraScan}
          onError={() => setHasCameraFailed(true)}
        >
          {lastScan ? (
            <SavedScanNotice scan={lastScan} />
          ) : (
            <Text color="textSecondary" align="center">
              {t("checkIn.scanner.hint")}
            </Text>
          )}
          <AttendeeListLink attendance={attendance} />
          <Button
            icon={Search}
            title={t("checkIn.scanner.typeCode")}
            onPress={() => setSearchText("")}
          />
        </CameraPane>
      ) : (
        <SearchPane
          query={query}
          subtitle={subtitle}
          searchText={searchText ?? ""}
          onSearchTextChange={setSearchText}
          onSelect={(bookingCode) => openLookup({ bookingCode })}
          onBack={isCameraUsable ? () => setSearchText(null) : goBack}
        >
          <ScanQueueStatus />
          {lastScan && <SavedScanNotice scan={lastScan} />}
          {permission === "denied" && (
            <CameraProblemRow problem="denied" onPress={() => void openSettings()} />
          )}
          {hasCameraFailed && (
            <CameraProblemRow problem="failed" onPress={() => setHasCameraFailed(false)} />
          )}
          {!isCameraUsable && <AttendeeListLink attendance={attendance} />}
        </SearchPane>
      )}
      {/*
        A sheet renders at its provider, and the root's provider is outside FixedColorScheme.
        All providers share one measured height, which a hidden one would set to 0.
      */}
      {isFocused && (
        <BottomSheetModalProvider>
          {lookup && (
            <ScanResultSheet
              attendance={attendance}
              lookup={lookup}
              onSaved={handleSaved}
              onClose={closeLookup}
            />
          )}
        </BottomSheetModalProvider>
      )}
    </>
  );
};
