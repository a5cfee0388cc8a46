export const fr = {
  title: "Facture électronique",
  badge: "Factur-X",
  plainBadge: "PDF simple",
  explanation: "Ce PDF contient aussi les données de la facture, lisibles par un logiciel.",
  nextStep: {
    business: "Déposez-le sur votre plateforme agréée : Alidade ne le transmet pas.",
    businessBeforeStart:
      "Dès {{startMonth, month}}, déposez-le sur votre plateforme agréée : Alidade ne le transmet pas.",
    publicBody: "Déposez-le sur Chorus Pro : Alidade ne le transmet pas.",
    foreign: "Envoyez-le à votre client comme tout autre PDF.",
  },
  shareXml: "Partager le XML seul",
  plainExplanation:
    "Il manquait {{details}} à l’émission : ce document n’est pas au format Factur-X.",
  detailSeparator: " et ",
  details: {
    business: { companyId: "votre SIRET" },
    contact: { companyId: "le SIREN du client", email: "l’e-mail du client" },
  },
  requestMessage:
    "Avec ces informations, le PDF devient une facture électronique Factur-X. Elles sont conservées pour les suivantes.",
  optionalHint: "Facultatif. Sert à la facture électronique.",
  skip: "Continuer avec un PDF simple",
  companyId: { business: "Votre SIRET ou SIREN", contact: "SIRET ou SIREN du client" },
  clientEmail: "E-mail du client",
};

export const en = {
  title: "Electronic invoice",
  badge: "Factur-X",
  plainBadge: "Plain PDF",
  explanation: "This PDF also holds the invoice’s data, for software to read.",
  nextStep: {
    business: "Upload it to your approved platform: Alidade does not send it.",
    businessBeforeStart:
      "From {{startMonth, month}}, upload it to your approved platform: Alidade does not send it.",
    publicBody: "Upload it to Chorus Pro: Alidade does not send it.",
    foreign: "Send it to your client like any other PDF.",
  },
  shareXml: "Share the XML alone",
  plainExplanation: "This document was issued without {{details}}, so it is not a Factur-X file.",
  detailSeparator: " and ",
  details: {
    business: { companyId: "your SIRET" },
    contact: { companyId: "the client’s SIREN", email: "the client’s e-mail" },
  },
  requestMessage:
    "These details make the PDF a Factur-X electronic invoice. They are kept for the next ones.",
  optionalHint: "Optional. Used for the electronic invoice.",
  skip: "Continue with a plain PDF",
  companyId: { business: "Your SIRET or SIREN", contact: "Client’s SIRET or SIREN" },
  clientEmail: "Client’s e-mail",
};
