import type { profile as english } from "@/i18n/en/profile";

export const profile: typeof english = {
  edit: "Επεξεργασία προφίλ",
  notificationSummary: "Ενεργές: {{enabledCount}} από 3",
  changePassword: "Αλλαγή ή επαναφορά",
  noPassword: "Συνδέεσαι με κωδικό μίας χρήσης",
  signOut: "Αποσύνδεση",
  signingOut: "Αποσύνδεση…",
  signOutTitle: "Αποσύνδεση;",
  signOutMessage: "Τα εισιτήριά σου αφαιρούνται από το κινητό μέχρι να συνδεθείς ξανά.",
  pendingScans_one: "{{count}} σάρωση δεν έχει συγχρονιστεί",
  pendingScans_other: "{{count}} σαρώσεις δεν έχουν συγχρονιστεί",
  signOutScans: "Οι σαρώσεις μένουν σε αυτό το κινητό και ανεβαίνουν μόνο όταν συνδεθείς ξανά εδώ.",
  deletion: {
    title: "Διαγραφή λογαριασμού",
    blockersTitle: "Κάνε πρώτα τα εξής",
    blockers: {
      event: "Ακύρωσε το παιχνίδι",
      team: "Όρισε νέο αρχηγό ή διάγραψε την ομάδα",
    },
    consequencesTitle: "Τι θα συμβεί",
    consequences: {
      personalData: "Σβήνονται το όνομα, το email, η εικόνα και η βάση σου.",
      registrations:
        "Ακυρώνονται οι συμμετοχές σου στα επόμενα παιχνίδια και αποχωρείς από τις ομάδες σου.",
      ownedData: "Τα πεδία, τα παιχνίδια και οι ομάδες σου αφαιρούνται από όλες τις λίστες.",
      checkIns: "Τα παλιά check-in μένουν στους διοργανωτές, χωρίς το όνομά σου.",
    },
    start: "Διαγραφή λογαριασμού",
    confirmTitle: "Να διαγραφεί ο λογαριασμός;",
    confirmMessage:
      "Η διαγραφή δεν αναιρείται. Ένας νέος λογαριασμός με το ίδιο email δεν επαναφέρει τίποτα.",
    confirm: "Οριστική διαγραφή",
    scans: "Οι σαρώσεις αυτές χάνονται μαζί με τον λογαριασμό.",
    done: "Ο λογαριασμός σου διαγράφηκε",
  },
};
