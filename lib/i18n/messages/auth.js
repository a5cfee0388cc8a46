export const fr = {
  tagline: "Devis, factures et suivi d’activité pour les indépendants.",
  signIn: "Se connecter",
  signOut: "Se déconnecter",
  createAccount: "Créer un compte",
  signUp: "Créer mon compte",
  signUpIntroduction:
    "Votre compte sauvegarde vos données et vous les retrouvez sur chacun de vos appareils. Ni publicité, ni traceur.",
  passwordHint: "{{min}} caractères au minimum.",
  forgotPassword: "Mot de passe oublié ?",
  resetTitle: "Mot de passe oublié",
  resetIntroduction: "Nous vous envoyons un lien pour choisir un nouveau mot de passe.",
  sendResetLink: "Envoyer le lien",
  resetSent:
    "Si un compte existe pour {{email}}, le lien vient de partir. Pensez aux indésirables.",
  errors: {
    emailInUse: "Un compte existe déjà avec cette adresse.",
    wrongCredentials: "E-mail ou mot de passe incorrect.",
    passwordTooShort: "Choisissez au moins {{min}} caractères.",
    weakPassword: "Ce mot de passe est trop simple.",
    tooManyAttempts: "Trop de tentatives. Patientez quelques minutes.",
    accountDisabled: "Ce compte est désactivé.",
    accountErased: "Ce compte a été supprimé.",
  },
};

export const en = {
  tagline: "Quotes, invoices and daily work for French freelancers.",
  signIn: "Sign in",
  signOut: "Sign out",
  createAccount: "Create an account",
  signUp: "Create my account",
  signUpIntroduction:
    "Your account backs up your data and brings it to each of your devices. No advertising, no trackers.",
  passwordHint: "At least {{min}} characters.",
  forgotPassword: "Forgot your password?",
  resetTitle: "Reset your password",
  resetIntroduction: "We will send you a link to choose a new password.",
  sendResetLink: "Send the link",
  resetSent: "If an account exists for {{email}}, the link is on its way. Check your spam too.",
  errors: {
    emailInUse: "An account already exists with this address.",
    wrongCredentials: "Wrong e-mail or password.",
    passwordTooShort: "Choose at least {{min}} characters.",
    weakPassword: "This password is too simple.",
    tooManyAttempts: "Too many attempts. Wait a few minutes.",
    accountDisabled: "This account is disabled.",
    accountErased: "This account has been deleted.",
  },
};
