import type { notifications as english } from "@/i18n/en/notifications";

export const notifications: typeof english = {
  title: "Ειδοποιήσεις",
  titleWithUnread: "Ειδοποιήσεις, υπάρχουν αδιάβαστες",
  unread: "Αδιάβαστη",
  markAllRead: "Τις διάβασα όλες",
  emptyTitle: "Τίποτα νέο ακόμη",
  emptyMessage: "Εδώ θα βλέπεις εγκρίσεις, αιτήματα ομάδας και νέα παιχνίδια κοντά σου.",
  channels: {
    approval: "Εγκρίσεις",
    team_request: "Αιτήματα ομάδας",
    new_event: "Νέα παιχνίδια",
    reminder: "Υπενθυμίσεις παιχνιδιών",
  },
  settings: {
    title: "Ρυθμίσεις",
    captions: {
      approval:
        "Αποφάσεις, λίστα αναμονής, αλλαγές, ακυρώσεις, ανακοινώσεις και υπενθυμίσεις για τα παιχνίδια σου",
      team_request: "Προσκλήσεις, αιτήματα ένταξης και οι απαντήσεις τους",
      new_event: "Έως 100 χλμ. από τη βάση σου ή, αν δεν έχεις ορίσει, σε όλη την Ελλάδα",
    },
    hint: "Οι εγκρίσεις και οι προσκλήσεις έρχονται και με email. Ό,τι κλείνεις δεν φτάνει ούτε στη λίστα ούτε στο email σου.",
    language: "Γλώσσα",
  },
  permission: {
    undetermined: {
      title: "Μη χάσεις κανένα παιχνίδι",
      message:
        "Θα σε ειδοποιούμε όταν εγκρίνεσαι ή αλλάζει ένα παιχνίδι, και θα σου το θυμίζουμε πριν ξεκινήσεις.",
    },
    denied: {
      title: "Οι ειδοποιήσεις είναι κλειστές στο κινητό",
      message: "Τα νέα για τα παιχνίδια σου φτάνουν κανονικά στο email και στη λίστα ειδοποιήσεων.",
    },
    allow: "Ενεργοποίηση",
    dismiss: "Όχι τώρα",
  },
  reminders: {
    previousEvening: "Αύριο: {{title}}",
    departure: "Σε 2 ώρες: {{title}}",
    body: "Προσέλευση {{time}} · {{location}}",
  },
};
