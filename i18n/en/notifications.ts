export const notifications = {
  title: "Notifications",
  titleWithUnread: "Notifications, unread",
  unread: "Unread",
  markAllRead: "Mark all as read",
  emptyTitle: "Nothing new yet",
  emptyMessage: "Approvals, team requests and new games near you show up here.",
  channels: {
    approval: "Approvals",
    team_request: "Team requests",
    new_event: "New events",
    reminder: "Game reminders",
  },
  settings: {
    title: "Settings",
    captions: {
      approval:
        "Decisions, waitlist places, changes, cancellations, announcements and reminders for your games",
      team_request: "Invitations, requests to join and their answers",
      new_event: "Within 100 km of your home, or in all of Greece if you haven't set one",
    },
    hint: "Approvals and invitations also come by email. What you turn off stays out of your list and your email too.",
    language: "Language",
  },
  permission: {
    undetermined: {
      title: "Don't miss a game",
      message: "Get an alert when you're approved or a game changes, and a reminder before you go.",
    },
    denied: {
      title: "Alerts are off on this phone",
      message: "News about your games still reaches your email and your notification list.",
    },
    allow: "Turn on alerts",
    dismiss: "Not now",
  },
  reminders: {
    previousEvening: "Tomorrow: {{title}}",
    departure: "In 2 hours: {{title}}",
    body: "Arrive at {{time}} · {{location}}",
  },
};
