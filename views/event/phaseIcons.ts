import type { LucideIcon } from "lucide-react-native";
import Flag from "lucide-react-native/icons/flag";
import Gauge from "lucide-react-native/icons/gauge";
import LogIn from "lucide-react-native/icons/log-in";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Swords from "lucide-react-native/icons/swords";
import type { SchedulePhase } from "@/models/schedule";

export const phaseIcons: Record<SchedulePhase, LucideIcon> = {
  arrivalAt: LogIn,
  briefingAt: Megaphone,
  chronoAt: Gauge,
  startAt: Swords,
  debriefAt: MessagesSquare,
  endAt: Flag,
};
