import { fireEvent, render, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { downloadedEventStore } from "@/stores/attendeeLists";
import { useSessionStore } from "@/stores/session";
import { buildUser } from "@/test/builders";
import { buildAttendeeList } from "@/test/checkInBuilders";
import { DownloadedEventList } from "./DownloadedEventList";

test("a downloaded event links to its scanner without a query client", async () => {
  const navigateToRoute = jest.spyOn(router, "navigate").mockImplementation();
  const event = { ...buildAttendeeList().event, downloadedAt: Date.now(), checkInRevision: 0 };
  useSessionStore.setState({ user: buildUser() });
  await downloadedEventStore.saveRecords("user-1", [event]);
  render(<DownloadedEventList />);

  fireEvent.press(screen.getByText("Operation Pine Ridge"));

  expect(navigateToRoute).toHaveBeenCalledWith("/events/event-1/scanner");
});
