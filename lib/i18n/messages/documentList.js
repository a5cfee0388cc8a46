export const fr = {
  overline: "Ventes",
  search: "Client ou numéro",
  statusFilter: "Filtrer par statut",
  segments: { quote: "Devis", invoice: "Factures" },
  empty: {
    quote: {
      title: "Aucun devis pour l’instant",
      message: "Un nom de client et une ligne suffisent pour le premier.",
    },
    invoice: {
      title: "Aucune facture pour l’instant",
      message: "Convertissez un devis accepté ou créez une facture directement.",
    },
  },
  filters: {
    quote: {
      all: "Tous",
      sent: "En attente",
      toInvoice: "À facturer",
      draft: "Brouillons",
      accepted: "Acceptés",
      rejected: "Refusés",
      expired: "Expirés",
      replaced: "Remplacés",
    },
    invoice: {
      all: "Toutes",
      unpaid: "À encaisser",
      overdue: "En retard",
      draft: "Brouillons",
      sent: "Envoyées",
      partially_paid: "Payées en partie",
      paid: "Payées",
      cancelled: "Annulées",
    },
  },
  unpaidTotal: "{{totalCents, amount}} à encaisser",
  overdueTotal: "{{overdueCents, amount}} en retard",
};

export const en = {
  overline: "Billing",
  search: "Client or number",
  statusFilter: "Filter by status",
  segments: { quote: "Quotes", invoice: "Invoices" },
  empty: {
    quote: {
      title: "No quotes yet",
      message: "A client’s name and one line are enough for the first.",
    },
    invoice: {
      title: "No invoices yet",
      message: "Convert an accepted quote, or create an invoice directly.",
    },
  },
  filters: {
    quote: {
      all: "All",
      sent: "Pending",
      toInvoice: "To invoice",
      draft: "Drafts",
      accepted: "Accepted",
      rejected: "Rejected",
      expired: "Expired",
      replaced: "Replaced",
    },
    invoice: {
      all: "All",
      unpaid: "Unpaid",
      overdue: "Overdue",
      draft: "Drafts",
      sent: "Sent",
      partially_paid: "Partially paid",
      paid: "Paid",
      cancelled: "Cancelled",
    },
  },
  unpaidTotal: "{{totalCents, amount}} unpaid",
  overdueTotal: "{{overdueCents, amount}} overdue",
};
