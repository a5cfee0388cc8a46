export const fr = {
  introduction:
    "Un seul fichier ZIP, lisible sans Alidade. Il est créé sur ce téléphone, même hors ligne.",
  contents: {
    documents: {
      title: "Devis, factures et avoirs",
      detail_zero: "Aucun document émis",
      detail_one: "{{count}} document émis, en PDF",
      detail_other: "{{count}} documents émis, en PDF",
    },
    ledger: {
      title: "Livre des recettes",
      detail_zero: "Aucune écriture",
      detail_one: "{{count}} écriture, en CSV",
      detail_other: "{{count}} écritures, en CSV",
    },
    images: {
      title: "Photos et logos",
      detail_zero: "Aucune image",
      detail_one: "{{count}} image",
      detail_other: "{{count}} images",
    },
    tables: {
      title: "Toutes vos données",
      detail: "Clients, brouillons, missions, agenda, tâches et procédures, en JSON",
    },
  },
  storageAdvice:
    "Ce fichier n’est pas chiffré : rangez-le en lieu sûr. Factures et livre des recettes se conservent dix ans.",
  start: "Créer l’export",
  restart: "Refaire l’export",
  running: "Export en cours",
  preparing: "Préparation…",
  progress: "{{doneCount}} sur {{fileCount}} fichiers",
  keepOpen: "Gardez cet écran ouvert jusqu’à la fin.",
  cancel: "Annuler l’export",
  cancelled: "Export annulé.",
  leave: {
    title: "Arrêter l’export ?",
    message: "Quitter cet écran annule l’export en cours.",
    confirm: "Arrêter et quitter",
    cancel: "Continuer l’export",
  },
  ready: "Votre export est prêt. Enregistrez-le hors d’Alidade pour le conserver.",
  size: "{{megabytes}} Mo",
  share: "Enregistrer ou partager",
  incomplete_one: "{{count}} fichier manque dans cet export.",
  incomplete_other: "{{count}} fichiers manquent dans cet export.",
  moreMissing: "La liste complète est dans le fichier LISEZ-MOI.txt de l’export.",
  readme: {
    fileName: "LISEZ-MOI.txt",
    contents: [
      "Export Alidade du {{date, date}}",
      "",
      "factures, devis : chaque document émis, en PDF, par année.",
      "livre-des-recettes.csv : le livre des recettes, pour un tableur.",
      "images : les photos des procédures et les logos.",
      "donnees : toutes vos données en JSON. Les montants y sont en centimes.",
      "manifest.json : le lien entre les images et les données.",
    ].join("\n"),
    complete: "Aucun fichier ne manque.",
    missingFile: "- {{name}} : {{cause}}",
  },
  errors: {
    fileWriteFailed:
      "Le fichier n’a pas pu être écrit. Libérez de l’espace sur le téléphone, puis réessayez.",
  },
};

export const en = {
  introduction: "One ZIP file that opens without Alidade. It is made on this phone, even offline.",
  contents: {
    documents: {
      title: "Quotes, invoices and credit notes",
      detail_zero: "No issued documents",
      detail_one: "{{count}} issued document, as PDF",
      detail_other: "{{count}} issued documents, as PDF",
    },
    ledger: {
      title: "Revenue ledger",
      detail_zero: "No entries",
      detail_one: "{{count}} entry, as CSV",
      detail_other: "{{count}} entries, as CSV",
    },
    images: {
      title: "Photos and logos",
      detail_zero: "No images",
      detail_one: "{{count}} image",
      detail_other: "{{count}} images",
    },
    tables: {
      title: "All your data",
      detail: "Clients, drafts, missions, agenda, tasks and procedures, as JSON",
    },
  },
  storageAdvice:
    "This file is not encrypted: store it somewhere safe. Invoices and the revenue ledger must be kept for ten years.",
  start: "Create the export",
  restart: "Export again",
  running: "Exporting",
  preparing: "Preparing…",
  progress: "{{doneCount}} of {{fileCount}} files",
  keepOpen: "Keep this screen open until it finishes.",
  cancel: "Cancel the export",
  cancelled: "Export cancelled.",
  leave: {
    title: "Stop the export?",
    message: "Leaving this screen cancels the export in progress.",
    confirm: "Stop and leave",
    cancel: "Keep exporting",
  },
  ready: "Your export is ready. Save it outside Alidade to keep it.",
  size: "{{megabytes}} MB",
  share: "Save or share",
  incomplete_one: "{{count}} file is missing from this export.",
  incomplete_other: "{{count}} files are missing from this export.",
  moreMissing: "The full list is in the export’s README.txt file.",
  readme: {
    fileName: "README.txt",
    contents: [
      "Alidade export of {{date, date}}",
      "",
      "factures, devis: each issued invoice and quote, as PDF, by year.",
      "livre-des-recettes.csv: the revenue ledger, for a spreadsheet.",
      "images: the procedures’ photos and the logos.",
      "donnees: all your data as JSON. Its amounts are in cents.",
      "manifest.json: the link between the images and the data.",
    ].join("\n"),
    complete: "No file is missing.",
    missingFile: "- {{name}}: {{cause}}",
  },
  errors: {
    fileWriteFailed: "The file could not be written. Free some space on the phone, then try again.",
  },
};
