export const fr = {
  sections: {
    business: "Votre activité",
    phone: "Ce téléphone",
    data: "Vos données",
    account: "Compte",
  },
  rows: {
    BusinessDetails: { title: "Mon entreprise", subtitle: "IBAN, identité, TVA, numérotation" },
    ContributionRate: {
      title: "Taux de cotisations",
      subtitle: "Acre, Cipav, versement libératoire",
    },
    ReminderSettings: { title: "Rappels", subtitle: "Notifications et délai par défaut" },
    CalendarSync: {
      title: "Agenda du site web",
      subtitle: "Publier vos disponibilités, importer les rendez-vous",
    },
    SyncStatus: { title: "Synchronisation", subtitle: "Dernière sauvegarde et envois en attente" },
    DataExport: {
      title: "Exporter mes données",
      subtitle: "Tout dans un fichier ZIP, même hors ligne",
    },
    Privacy: { title: "Confidentialité", subtitle: "Ce qui est conservé, et où" },
    DeleteAccount: {
      title: "Supprimer le compte",
      subtitle: "Efface définitivement toutes vos données",
    },
  },
  language: "Langue",
  languages: { system: "Automatique", fr: "Français", en: "English" },
  theme: "Thème",
  themes: { system: "Système", light: "Clair", dark: "Sombre" },
  lock: {
    title: "Verrouillage",
    hint: "Visage ou empreinte à chaque ouverture. Widgets et notifications masquent les noms.",
    unavailable: "Configurez d’abord un visage ou une empreinte dans les réglages du téléphone.",
    locked: "Alidade est verrouillée",
    instructions: "Utilisez votre visage, votre empreinte ou le code du téléphone.",
    unlock: "Déverrouiller",
    prompt: "Déverrouiller Alidade",
    usePasscode: "Utiliser le code",
  },
  details: {
    saved: "Enregistré. Les documents déjà émis ne changent pas.",
    rateUnchanged:
      "Votre taux de cotisations ne change pas avec l’activité. Vérifiez-le ensuite dans les réglages.",
    mentions: "Sur vos documents",
    iban: "IBAN",
    ibanHint: "Ajoute vos coordonnées bancaires et un QR code de virement aux factures.",
    hasVatOnDebits: "TVA sur les débits",
    hasVatOnDebitsHint: "Seulement si vous avez pris cette option.",
    tradeMentions: "Commerçant, artisan ou formateur ?",
    rcsCity: "Ville du RCS",
    rcsCityHint: "Pour les commerçants et les sociétés.",
    insurance: "Assurance professionnelle",
    insuranceHint: "Pour les artisans : assureur, contrat et zone couverte.",
    trainingNumber: "Numéro de déclaration d’activité (NDA)",
    trainingNumberHint:
      "Pour les formateurs. Permet de choisir l’exonération de TVA si vous en avez l’attestation.",
    timeZone: "Fuseau horaire",
    timeZoneHint:
      "Fixe la date de vos documents, même en voyage. Les taux et seuils restent ceux de la métropole.",
    timeZones: {
      "Europe/Paris": "France métropolitaine",
      "America/Guadeloupe": "Guadeloupe",
      "America/Martinique": "Martinique",
      "America/Cayenne": "Guyane",
      "Indian/Reunion": "La Réunion",
      "Indian/Mayotte": "Mayotte",
    },
  },
  privacy: {
    tracking: {
      title: "Aucun suivi",
      text: "Alidade ne contient ni mesure d’audience, ni traceur publicitaire, ni cookie. Vos données ne sont ni vendues ni utilisées pour vous profiler.",
    },
    storage: {
      title: "Où sont vos données",
      text: "Vos clients, documents, recettes, rendez-vous et images sont sur ce téléphone et chez Google Cloud, à Paris. Ils sont traités en Belgique. Une sauvegarde quotidienne est conservée 30 jours à Paris.",
    },
    account: {
      title: "Votre identifiant",
      text: "Votre e-mail de connexion, l’empreinte de votre mot de passe et votre adresse IP sont traités par Firebase Authentication, aux États-Unis. Ils servent seulement à vous connecter.",
    },
    permissions: {
      title: "Photos, contacts et biométrie",
      text: "Seuls les photos et les contacts que vous choisissez entrent dans Alidade. Votre visage et votre empreinte sont vérifiés par le téléphone : Alidade n’y a pas accès.",
    },
    sharing: {
      title: "Ce que voient les autres",
      text: "Seulement les fichiers que vous partagez et, si vous l’activez, l’agenda publié pour votre site web.",
    },
    rights: {
      title: "Vos droits",
      text: "Vous pouvez à tout moment exporter vos données ou supprimer votre compte dans les réglages. La suppression est immédiate ; les sauvegardes disparaissent sous 30 jours. Vous pouvez aussi saisir la CNIL.",
    },
  },
  errors: {
    invalidIban: "Cet IBAN n’est pas valide. Vérifiez chaque caractère sur votre RIB.",
    invalidBic: "Un BIC compte 8 ou 11 caractères, comme AGRIFRPP.",
    seriesAlreadyUsed:
      "Un document de cette série est déjà numéroté : son point de départ ne peut plus changer.",
  },
};

export const en = {
  sections: {
    business: "Your business",
    phone: "This phone",
    data: "Your data",
    account: "Account",
  },
  rows: {
    BusinessDetails: { title: "Business details", subtitle: "IBAN, identity, VAT, numbering" },
    ContributionRate: { title: "Contribution rate", subtitle: "ACRE, Cipav, optional income tax" },
    ReminderSettings: { title: "Reminders", subtitle: "Notifications and default notice" },
    CalendarSync: {
      title: "Website calendar",
      subtitle: "Publish your availability, import bookings",
    },
    SyncStatus: { title: "Sync status", subtitle: "Last sync and pending changes" },
    DataExport: { title: "Export my data", subtitle: "Everything in one ZIP file, offline too" },
    Privacy: { title: "Privacy", subtitle: "What is kept, and where" },
    DeleteAccount: { title: "Delete account", subtitle: "Erases all your data for good" },
  },
  language: "Language",
  languages: { system: "Automatic", fr: "Français", en: "English" },
  theme: "Theme",
  themes: { system: "System", light: "Light", dark: "Dark" },
  lock: {
    title: "App lock",
    hint: "Face or fingerprint each time you open the app. Widgets and notifications hide names.",
    unavailable: "Set up a face or a fingerprint in the phone’s settings first.",
    locked: "Alidade is locked",
    instructions: "Use your face, your fingerprint or the phone’s passcode.",
    unlock: "Unlock",
    prompt: "Unlock Alidade",
    usePasscode: "Use passcode",
  },
  details: {
    saved: "Saved. Documents already issued do not change.",
    rateUnchanged:
      "Your contribution rate does not change with the activity. Check it next in Settings.",
    mentions: "On your documents",
    iban: "IBAN",
    ibanHint: "Adds your bank details and a transfer QR code to invoices.",
    hasVatOnDebits: "VAT on invoicing (débits)",
    hasVatOnDebitsHint: "Only if you have opted for it.",
    tradeMentions: "Trader, craftsperson or trainer?",
    rcsCity: "RCS town",
    rcsCityHint: "For traders and companies.",
    insurance: "Professional insurance",
    insuranceHint: "For craft activities: insurer, policy and area covered.",
    trainingNumber: "Training declaration number (NDA)",
    trainingNumberHint:
      "For trainers. Lets you choose the VAT exemption if you hold its certificate.",
    timeZone: "Time zone",
    timeZoneHint:
      "Sets the date of your documents, even when you travel. Rates and thresholds remain those of mainland France.",
    timeZones: {
      "Europe/Paris": "Mainland France",
      "America/Guadeloupe": "Guadeloupe",
      "America/Martinique": "Martinique",
      "America/Cayenne": "French Guiana",
      "Indian/Reunion": "Réunion",
      "Indian/Mayotte": "Mayotte",
    },
  },
  privacy: {
    tracking: {
      title: "No tracking",
      text: "Alidade contains no analytics, advertising tracker or cookie. Your data is neither sold nor used to profile you.",
    },
    storage: {
      title: "Where your data is",
      text: "Your clients, documents, receipts, appointments and images are on this phone and on Google Cloud, in Paris. They are processed in Belgium. A daily backup is kept in Paris for 30 days.",
    },
    account: {
      title: "Your sign-in",
      text: "Your sign-in e-mail, password hash and IP address are handled by Firebase Authentication, in the United States. They are used only to sign you in.",
    },
    permissions: {
      title: "Photos, contacts and biometrics",
      text: "Only the photos and contacts that you pick enter Alidade. The phone checks your face or fingerprint: Alidade has no access to them.",
    },
    sharing: {
      title: "What others see",
      text: "Only the files that you share and, if you turn it on, the calendar published for your website.",
    },
    rights: {
      title: "Your rights",
      text: "You can export your data or delete your account at any time in Settings. Deletion is immediate; backups expire within 30 days. You can also contact the CNIL.",
    },
  },
  errors: {
    invalidIban: "This IBAN is not valid. Check each character against your bank details.",
    invalidBic: "A BIC has 8 or 11 characters, like AGRIFRPP.",
    seriesAlreadyUsed:
      "A document in this series is already numbered, so its starting point can no longer change.",
  },
};
