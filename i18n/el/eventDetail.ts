import type { eventDetail as english } from "@/i18n/en/eventDetail";

export const eventDetail: typeof english = {
  schedule: "Πρόγραμμα",
  addToCalendar: "Στο ημερολόγιο",
  now: "Τώρα",
  countdown: "σε {{duration}}",
  remainingCapacity: "Διαθέσιμες θέσεις",
  ofCapacity: "από {{capacity}}",
  approvalModes: {
    manual: "Με έγκριση",
    auto: "Άμεση έγκριση",
  },
  about: "Για το παιχνίδι",
  organizer: "Διοργανωτής",
  draftHint: "Το βλέπεις μόνο εσύ και δεν δεσμεύει ακόμη κανέναν τομέα.",
  cancelled: "Το παιχνίδι ακυρώθηκε",
  finished: "Το παιχνίδι ολοκληρώθηκε",
};
