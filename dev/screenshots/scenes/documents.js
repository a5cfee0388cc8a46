async function openList({ t, tapControl }, type) {
  await tapControl(t("common.tabs.Documents.full"));
  await tapControl(t(`documents.segments.${type}`));
}

/** Opens the first document of `type` in the list filtered by `status`. */
async function openDocument(driver, type, status) {
  await openList(driver, type);
  await driver.tapControl(driver.t(`documents.filters.${type}.${status}`));
  await driver.tapControl(/€/);
}

function openNewQuote({ t, tapControl }) {
  return tapControl(t("documents.new.quote"));
}

export const scenes = [
  { name: "Documents", account: "empty", open: (driver) => openList(driver, "quote") },
  { name: "Documents-quotes", account: "filled", open: (driver) => openList(driver, "quote") },
  { name: "Documents-invoices", account: "filled", open: (driver) => openList(driver, "invoice") },
  { name: "Document-new", account: "empty", open: openNewQuote },
  {
    name: "Document-client",
    account: "filled",
    async open(driver) {
      await openNewQuote(driver);
      await driver.tapControl(driver.t("contacts.kinds.client"));
      await driver.fillField(driver.t("contacts.searchOrCreate"), "Atelier");
    },
  },
  {
    name: "Document-draft",
    account: "filled",
    open: (driver) => openDocument(driver, "quote", "draft"),
  },
  {
    name: "Document-terms",
    account: "filled",
    async open(driver) {
      await openDocument(driver, "quote", "draft");
      await driver.scrollContent(2000);
    },
  },
  {
    name: "Document-quote",
    account: "filled",
    open: (driver) => openDocument(driver, "quote", "sent"),
  },
  {
    name: "Document-invoice",
    account: "filled",
    open: (driver) => openDocument(driver, "invoice", "overdue"),
  },
  {
    name: "Document-deposit",
    account: "filled",
    async open(driver) {
      await openDocument(driver, "quote", "toInvoice");
      await driver.tapControl(driver.t("documents.actions.requestDeposit"));
    },
  },
  {
    name: "DocumentPreview",
    account: "filled",
    async open(driver) {
      await openDocument(driver, "invoice", "unpaid");
      await driver.tapControl(driver.t("documents.actions.preview"));
    },
  },
];
