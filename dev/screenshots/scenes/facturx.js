async function openInvoices({ t, tapControl }) {
  await tapControl(t("common.tabs.Documents.full"));
  await tapControl(t("documentList.segments.invoice"));
}

export const scenes = [
  {
    name: "Document-factur-x",
    account: "filled",
    async open(driver) {
      const { t, page, tapControl } = driver;
      await openInvoices(driver);
      await tapControl(/Atelier.*F-\d/);
      await page.getByText(t("facturx.shareXml")).scrollIntoViewIfNeeded();
    },
  },
];
