export const fr = {
  upToDate: "À jour",
  pending_one: "{{count}} en attente",
  pending_other: "{{count}} en attente",
  failed_one: "{{count}} en échec",
  failed_other: "{{count}} en échec",
  errors: {
    storageWriteFailed: "Le téléphone n’a pas pu enregistrer. Libérez de l’espace, puis réessayez.",
    storageValueTooLarge:
      "Ces données sont trop volumineuses pour être enregistrées sur le téléphone.",
    storageCorrupt: "Une partie des données de ce téléphone est illisible.",
    storageVersionTooNew: "Ces données viennent d’une version plus récente. Mettez Alidade à jour.",
    storeClosed: "Votre session est fermée. Reconnectez-vous.",
  },
};

export const en = {
  upToDate: "Up to date",
  pending_one: "{{count}} pending",
  pending_other: "{{count}} pending",
  failed_one: "{{count}} failed",
  failed_other: "{{count}} failed",
  errors: {
    storageWriteFailed: "The phone could not save. Free some space, then try again.",
    storageValueTooLarge: "This data is too large to be saved on the phone.",
    storageCorrupt: "Some of the data on this phone cannot be read.",
    storageVersionTooNew: "This data comes from a newer version. Update Alidade.",
    storeClosed: "Your session is closed. Sign in again.",
  },
};
