import type { en } from "@/i18n/en";
import { checkIn } from "./checkIn";
import { common } from "./common";
import { discover } from "./discover";
import { event } from "./event";
import { eventDetail } from "./eventDetail";
import { field } from "./field";
import { incident } from "./incident";
import { notifications } from "./notifications";
import { organize } from "./organize";
import { profile } from "./profile";
import { registration } from "./registration";
import { signIn } from "./signIn";
import { team } from "./team";
import { tickets } from "./tickets";
import { weather } from "./weather";
import { wizard } from "./wizard";

export const el: typeof en = {
  checkIn,
  common,
  discover,
  event,
  eventDetail,
  field,
  incident,
  notifications,
  organize,
  profile,
  registration,
  signIn,
  team,
  tickets,
  weather,
  wizard,
};
