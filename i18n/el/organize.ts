import type { organize as english } from "@/i18n/en/organize";

export const organize: typeof english = {
  events: "Παιχνίδια",
  myFields: "Τα πεδία μου",
  newEvent: "Νέο παιχνίδι",
  addField: "Προσθήκη πεδίου",
  introTitle: "Διοργάνωσε τα δικά σου παιχνίδια",
  introMessage:
    "Πρόσθεσε πρώτα το πεδίο σου. Μετά δημοσιεύεις παιχνίδια, εγκρίνεις παίκτες και κάνεις check-in, με ή χωρίς σήμα.",
  groups: {
    upcoming: "Επόμενα",
    draft: "Πρόχειρα",
    past: "Παλαιότερα",
    staff: "Ως marshal",
  },
  emptyTitles: {
    upcoming: "Κανένα επόμενο παιχνίδι",
    draft: "Κανένα πρόχειρο",
    past: "Κανένα παλαιότερο παιχνίδι",
    staff: "Δεν είσαι marshal σε κάποιο παιχνίδι",
  },
  emptyMessage: "Δημοσίευσε ένα παιχνίδι για να το δουν οι παίκτες της περιοχής.",
  pendingCount: "{{pendingCount}} σε αναμονή",
  occupancy: "{{occupiedCount}} από {{capacity}} θέσεις",
  manageEvent: "Διαχείριση παιχνιδιού",
  editAndPublish: "Επεξεργασία και δημοσίευση",
  duplicate: "Επανάληψη",
  duplicateToDate: "Επανάληψη άλλη ημέρα",
  scanner: "Σάρωση check-in",
  registrations: "Συμμετοχές",
  announcements: "Ανακοινώσεις",
  bookingCodes: "Κωδικοί κράτησης",
  checkIns: "Check-in και chrono",
  staff: "Marshals (κριτές)",
  incidents: "Συμβάντα",
  cancelEvent: "Ακύρωση παιχνιδιού",
  cancelling: "Ακύρωση…",
  cancelTitle: "Να ακυρωθεί το παιχνίδι;",
  cancelMessage:
    "Όλοι οι παίκτες θα μάθουν τον λόγο και τα εισιτήριά τους θα πάψουν να ισχύουν. Η ακύρωση δεν αναιρείται.",
  cancelFinishedMessage:
    "Έχει λήξει, άρα δεν ειδοποιείται κανείς και τα check-in παραμένουν. Η ακύρωση δεν αναιρείται.",
  cancelReason: "Λόγος ακύρωσης",
  cancelReasonExample: "Υψηλός κίνδυνος πυρκαγιάς",
  deleteEvent: "Διαγραφή παιχνιδιού",
  deleteTitle: "Να διαγραφεί το παιχνίδι;",
  deleteMessage:
    "Θα αφαιρεθεί από όλες τις λίστες. Όσοι έκαναν check-in το κρατούν στο ιστορικό τους.",
  deleted: "Το παιχνίδι διαγράφηκε",
};
