async function openList({ t, tapControl }, type) {
  await tapControl(t("common.tabs.Documents.full"));
  await tapControl(t(`documentList.segments.${type}`));
}

/** Opens the first document of `type` in the list filtered by `status`. */
async function openDocument(driver, type, status) {
  await openList(driver, type);
  await driver.tapControl(driver.t(`documentList.filters.${type}.${status}`));
  await driver.tapControl(/€/);
}

function openNewQuote({ t, tapControl }) {
  return tapControl(t("documents.new.quote"));
}

async function openCreditNote(driver) {
  await openList(driver, "invoice");
  await driver.tapControl(new RegExp(driver.t("documents.kindBadges.creditNote")));
}

async function drawSignature({ page, t }) {
  const { x, y } = await page.getByLabel(t("issuing.signing.pad")).boundingBox();
  await page.mouse.move(x + 50, y + 110);
  await page.mouse.down();
  for (let step = 0; step < 40; step += 1) {
    const angle = step * 0.6;
    await page.mouse.move(
      x + 60 + 6 * step + 20 * Math.cos(angle),
      y + 75 - (50 - step) * Math.sin(angle),
    );
  }
  await page.mouse.up();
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
  {
    name: "Document-signed",
    account: "filled",
    open: (driver) => openDocument(driver, "quote", "toInvoice"),
  },
  {
    name: "Document-corrections",
    account: "filled",
    async open(driver) {
      await openDocument(driver, "invoice", "overdue");
      await driver.scrollContent(2000);
    },
  },
  {
    name: "Document-credit-note",
    account: "filled",
    async open(driver) {
      await openDocument(driver, "invoice", "overdue");
      await driver.tapControl(new RegExp(driver.t("corrections.creditNote")));
      await driver.tapControl(driver.t("corrections.scopes.partial"));
      await driver.fillField(driver.t("payments.amount"), "250");
    },
  },
  {
    name: "Document-reissue",
    account: "filled",
    async open(driver) {
      await openDocument(driver, "invoice", "paid");
      await driver.tapControl(new RegExp(driver.t("corrections.cancel.action")));
    },
  },
  { name: "Document-overpaid", account: "filled", open: openCreditNote },
  {
    name: "Document-refund",
    account: "filled",
    async open(driver) {
      await openCreditNote(driver);
      await driver.tapControl(driver.t("payments.overpayment.refund"));
    },
  },
  {
    name: "Document-chorus-pro",
    account: "filled",
    async open(driver) {
      await openList(driver, "invoice");
      await driver.fillField(driver.t("documentList.search"), "Commune");
      await driver.tapControl(/Commune/);
      await driver.tapControl(driver.t("documents.actions.share"));
    },
  },
  {
    name: "QuoteSignature",
    account: "filled",
    async open(driver) {
      await openDocument(driver, "quote", "sent");
      await driver.tapControl(new RegExp(driver.t("issuing.signing.action")));
      await drawSignature(driver);
    },
  },
];
