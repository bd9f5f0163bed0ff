export const eventDetail = {
  schedule: "Schedule",
  addToCalendar: "Add to calendar",
  now: "Now",
  countdown: "in {{duration}}",
  remainingCapacity: "Places left",
  ofCapacity: "of {{capacity}}",
  approvalModes: {
    manual: "Organizer approves",
    auto: "Instant approval",
  },
  about: "About the game",
  organizer: "Organizer",
  draftHint: "Only you can see it, and it books no field part yet.",
  cancelled: "This event was cancelled",
  finished: "This event has finished",
};
