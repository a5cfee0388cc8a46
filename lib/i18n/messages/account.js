export const fr = {
  signOut: {
    title: "Se déconnecter ?",
    message:
      "Vos données sont retirées de ce téléphone. Vous les retrouverez en vous reconnectant.",
    unsent_one:
      "{{count}} modification n’est pas encore sauvegardée. Elle reste sur ce téléphone et partira quand vous vous y reconnecterez. Désinstaller Alidade la ferait perdre.",
    unsent_other:
      "{{count}} modifications ne sont pas encore sauvegardées. Elles restent sur ce téléphone et partiront quand vous vous y reconnecterez. Désinstaller Alidade les ferait perdre.",
  },
  sessionEnd: {
    expired:
      "Votre session a expiré. Reconnectez-vous : les modifications non envoyées sont conservées.",
    erased: "Votre compte et ses données ont été supprimés.",
  },
  deletion: {
    title: "Supprimer le compte",
    warning: "La suppression est immédiate et définitive.",
    scope:
      "Les devis, factures, clients, recettes, images et toutes les autres données de {{email}} sont effacés du serveur et de vos appareils. Les sauvegardes du serveur expirent sous 30 jours.",
    exportTitle: "Gardez vos justificatifs",
    retention:
      "La loi vous impose de conserver vos factures et votre livre des recettes pendant dix ans. L’export les réunit dans un seul fichier.",
    export: "Exporter d’abord mes données",
    word: "SUPPRIMER",
    confirmation: "Saisissez {{word}} pour confirmer",
    submit: "Supprimer définitivement",
    progressTitle: "Suppression du compte",
    progress: "Vos données sont en cours d’effacement.",
    interrupted: "La suppression n’est pas terminée",
  },
  failure: {
    storageTitle: "Vos données n’ont pas pu être ouvertes",
    crashTitle: "Alidade a rencontré un problème",
    crash: "Un écran n’a pas pu s’afficher. Ce que vous avez enregistré est intact.",
    restore: "Restaurer depuis le serveur",
    restoreTitle: "Restaurer depuis le serveur ?",
    restoreMessage:
      "Alidade télécharge à nouveau vos données. Les modifications non envoyées sont conservées, sauf celles devenues illisibles : vérifiez ensuite vos dernières saisies.",
    restoreConfirm: "Restaurer",
  },
  errors: {
    confirmationMismatch: "Saisissez le mot {{word}}.",
    recentSignInRequired: "Saisissez à nouveau votre mot de passe, puis réessayez.",
    erasureOutcomeUnknown:
      "Le serveur n’a pas répondu. S’il a reçu la demande, la suppression se terminera au retour de la connexion. Sinon, réessayez.",
  },
};

export const en = {
  signOut: {
    title: "Sign out?",
    message: "Your data is removed from this phone. It comes back when you sign in again.",
    unsent_one:
      "{{count}} change is not backed up yet. It stays on this phone and is sent when you sign in here again. Uninstalling Alidade would lose it.",
    unsent_other:
      "{{count}} changes are not backed up yet. They stay on this phone and are sent when you sign in here again. Uninstalling Alidade would lose them.",
  },
  sessionEnd: {
    expired: "Your session has expired. Sign in again: unsent changes are kept.",
    erased: "Your account and its data have been deleted.",
  },
  deletion: {
    title: "Delete account",
    warning: "Deletion is immediate and cannot be undone.",
    scope:
      "The quotes, invoices, clients, ledger, images and all other data of {{email}} are erased from the server and from your devices. The server’s backups expire within 30 days.",
    exportTitle: "Keep your records",
    retention:
      "French law requires you to keep your invoices and your revenue ledger for ten years. The export puts them in one file.",
    export: "Export my data first",
    word: "DELETE",
    confirmation: "Type {{word}} to confirm",
    submit: "Delete permanently",
    progressTitle: "Deleting the account",
    progress: "Your data is being erased.",
    interrupted: "The deletion is not finished",
  },
  failure: {
    storageTitle: "Your data could not be opened",
    crashTitle: "Alidade ran into a problem",
    crash: "A screen could not be shown. Everything you saved is intact.",
    restore: "Restore from the server",
    restoreTitle: "Restore from the server?",
    restoreMessage:
      "Alidade downloads your data again. Unsent changes are kept, except any that can no longer be read: check your latest entries afterwards.",
    restoreConfirm: "Restore",
  },
  errors: {
    confirmationMismatch: "Type the word {{word}}.",
    recentSignInRequired: "Enter your password again, then retry.",
    erasureOutcomeUnknown:
      "The server did not answer. If it received the request, the deletion will finish once you are online. Otherwise, try again.",
  },
};
