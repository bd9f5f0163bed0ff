export const incident = {
  report: "Report an incident",
  emptyTitle: "No incidents",
  private: "Only you",
  shared: "Shared with the organizer",
  saved: "Incident saved",
  team: {
    title: "Incidents",
    emptyMessage:
      "Keep a private record of injuries, disputes and rule breaks. Members never see it.",
    privateNotice:
      "Only the captain can read this. Linking a game shares it with that game's organizer.",
  },
  organizer: {
    title: "Incident log",
    emptyMessage:
      "Your own entries stay private. Reports that captains link to this game show here too.",
    privateNotice: "Only you can read this. Marshals, captains and players can't.",
  },
  severities: {
    low: "Low",
    medium: "Medium",
    high: "High",
  },
  severityBadges: {
    low: "Low severity",
    medium: "Medium severity",
    high: "High severity",
  },
  form: {
    newTitle: "New incident",
    editTitle: "Edit incident",
    date: "Date",
    event: "Game",
    noEvent: "Not linked to a game",
    eventHint:
      "You can link a game that the team registered for. Its organizer can then read the report.",
    olderEvents: "Show older games",
    sharedNotice: "The organizer of this game can read this report. Team members can't.",
    severity: "Severity",
    text: "Description",
    textExample: "What happened, who was involved and what was done",
  },
  delete: {
    action: "Delete incident",
    title: "Delete this incident?",
    message: "It is deleted for good, for everyone who can read it.",
    success: "Incident deleted",
  },
};
