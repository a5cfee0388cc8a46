export const fr = {
  title: "Seuils",
  usage: "{{turnoverCents, amount}} sur {{limitCents, amount}}",
  levels: { warning: "Proche", exceeded: "Dépassé" },
  gauges: {
    vatBase: { label: "TVA, seuil de base", hint: "Au-delà, TVA au 1er janvier suivant." },
    vatUpper: { label: "TVA, seuil majoré", hint: "Au-delà, TVA le jour même." },
    microCeiling: {
      label: "Plafond micro-entreprise",
      hint: "Dépassé deux ans de suite, le régime prend fin.",
    },
  },
  validFrom: "Chiffre d’affaires HT encaissé. Seuils en vigueur depuis le {{date, date}}.",
  prorated_one: "Première année : seuils proratisés sur {{count}} jour.",
  prorated_other: "Première année : seuils proratisés sur {{count}} jours.",
  enterStartDate: "Première année ? Indiquer ma date de début",
  vatDueSince: "D’après vos recettes, la TVA s’applique depuis le {{date, date}}.",
  exemptionHint: "Sans le dépasser, retour possible à la franchise au 1er janvier suivant.",
  exemptionRestored:
    "La TVA n’est plus due : vos devis et factures à venir sont de nouveau en franchise.",
  alertTitle: "Attention à vos seuils",
  alerts: {
    vatApproaching:
      "Vous approchez du seuil de TVA : {{turnoverCents, amount}} encaissés sur {{limitCents, amount}}.",
    vatNextYear:
      "Seuil de {{limitCents, amount}} dépassé : vous facturerez la TVA au 1er janvier {{year}}, ou dès que vous dépasserez {{upperCents, amount}}.",
    vatDue:
      "Seuil dépassé : la TVA est due depuis le {{date, date}}. Vos nouveaux devis et factures l’incluent.",
    vatNotCharged:
      "D’après votre livre des recettes, la TVA est due depuis le {{date, date}}, mais vos documents sont encore en franchise.",
    vatNotDue:
      "Vos recettes ne dépassent plus les seuils de TVA : vous pouvez revenir à la franchise. La TVA déjà facturée reste due, sauf avoir.",
    ceilingApproaching:
      "Vous approchez du plafond de la micro-entreprise : {{turnoverCents, amount}} sur {{limitCents, amount}}.",
    ceilingExceeded:
      "Plafond de {{limitCents, amount}} dépassé. S’il l’est encore l’an prochain, vous quitterez le régime micro.",
    microRegimeEnd:
      "Plafond dépassé deux ans de suite : fin du régime micro au 31 décembre {{year}}. Contactez votre service des impôts.",
  },
  reissue_one: "Depuis, {{numbers}} a été émise sans TVA : annulez-la et réémettez-la.",
  reissue_other:
    "Depuis, {{count}} factures ont été émises sans TVA ({{numbers}}) : annulez-les et réémettez-les.",
  show: "Voir les seuils",
  dismiss: "J’ai compris",
  later: "Plus tard",
  chargeVat: "Facturer la TVA",
  keepVat: "Garder la TVA",
  restoreExemption: "Revenir à la franchise",
  vatNumber: {
    action: "Saisir mon numéro de TVA",
    request:
      "Demandez ce numéro à votre service des impôts des entreprises, par la messagerie de votre espace professionnel sur impots.gouv.fr. Il est obligatoire sur une facture avec TVA.",
    saved: "Numéro de TVA enregistré.",
  },
};

export const en = {
  title: "Thresholds",
  usage: "{{turnoverCents, amount}} of {{limitCents, amount}}",
  levels: { warning: "Approaching", exceeded: "Exceeded" },
  gauges: {
    vatBase: { label: "VAT, base threshold", hint: "Above it, VAT from next 1 January." },
    vatUpper: { label: "VAT, upper threshold", hint: "Above it, VAT from that day." },
    microCeiling: {
      label: "Micro-enterprise ceiling",
      hint: "The regime ends after two years running above it.",
    },
  },
  validFrom: "Turnover collected, excluding VAT. Thresholds in force since {{date, date}}.",
  prorated_one: "First year: thresholds prorated to {{count}} day.",
  prorated_other: "First year: thresholds prorated to {{count}} days.",
  enterStartDate: "First year? Enter my start date",
  vatDueSince: "According to your receipts, VAT applies from {{date, date}}.",
  exemptionHint: "At or below it, you can return to the exemption next 1 January.",
  exemptionRestored: "VAT is no longer due: your new quotes and invoices are exempt again.",
  alertTitle: "Check your thresholds",
  alerts: {
    vatApproaching:
      "You are nearing the VAT threshold: {{turnoverCents, amount}} collected out of {{limitCents, amount}}.",
    vatNextYear:
      "You passed the {{limitCents, amount}} threshold: you will charge VAT from 1 January {{year}}, or as soon as you pass {{upperCents, amount}}.",
    vatDue:
      "Threshold exceeded: VAT is due from {{date, date}}. Your new quotes and invoices include it.",
    vatNotCharged:
      "According to your ledger, VAT is due from {{date, date}}, but your documents are still exempt.",
    vatNotDue:
      "Your receipts no longer exceed the VAT thresholds: you can return to the exemption. VAT already invoiced remains due unless credited.",
    ceilingApproaching:
      "You are nearing the micro-enterprise ceiling: {{turnoverCents, amount}} out of {{limitCents, amount}}.",
    ceilingExceeded:
      "You passed the {{limitCents, amount}} ceiling. If you pass it again next year, you will leave the micro regime.",
    microRegimeEnd:
      "Ceiling exceeded two years running: the last day of the micro regime is 31 December {{year}}. Contact your tax office.",
  },
  reissue_one: "{{numbers}} has been issued without VAT since then: cancel and reissue it.",
  reissue_other:
    "{{count}} invoices have been issued without VAT since then ({{numbers}}): cancel and reissue them.",
  show: "See thresholds",
  dismiss: "Got it",
  later: "Later",
  chargeVat: "Charge VAT",
  keepVat: "Keep VAT",
  restoreExemption: "Return to the exemption",
  vatNumber: {
    action: "Enter my VAT number",
    request:
      "Request this number from your business tax office (SIE), through the messages of your professional account on impots.gouv.fr. An invoice with VAT must show it.",
    saved: "VAT number saved.",
  },
};
