import type { tickets as english } from "@/i18n/en/tickets";

export const tickets: typeof english = {
  title: "Τα εισιτήριά μου",
  upcoming: "Επόμενα",
  history: "Ιστορικό",
  groups: {
    going: "Θα παίξεις",
    waiting: "Σε αναμονή",
    notGoing: "Δεν θα παίξεις",
    finished: "Ολοκληρώθηκαν",
  },
  empty: "Κανένα εισιτήριο ακόμη",
  emptyHint: "Δήλωσε συμμετοχή σε ένα παιχνίδι. Μόλις εγκριθεί, το εισιτήριό σου αποθηκεύεται εδώ.",
  arrival: "{{day}} · προσέλευση {{time}}",
  show: "Εισιτήριο",
  sentAge: "Στάλθηκε {{age}}",
  eventFull: "Δεν υπάρχουν θέσεις",
  eventCancelled: "Το παιχνίδι ακυρώθηκε",
  ticket: "Εισιτήριο",
  qrCode: "Κωδικός QR του εισιτηρίου",
  copyCode: "Αντιγραφή κωδικού κράτησης {{code}}",
  chrono: "Chrono",
  fee: "Κόστος",
  worksOffline: "Λειτουργεί και χωρίς σήμα",
  scheduleAndRules: "Πρόγραμμα και κανόνες",
  invalid: {
    pending: "Ο κωδικός QR θα εμφανιστεί με την έγκριση",
    rejected: "Ο διοργανωτής απέρριψε τη συμμετοχή σου",
    cancelled: "Η συμμετοχή ακυρώθηκε",
    event_cancelled: "Το παιχνίδι ακυρώθηκε",
    event_finished: "Το παιχνίδι ολοκληρώθηκε",
  },
};
