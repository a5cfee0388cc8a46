function openPaymentSheet({ t, tapControl }) {
  return tapControl(new RegExp(`^${t("payments.record")},`));
}

export const scenes = [
  { name: "Cockpit", account: "empty" },
  { name: "Cockpit", account: "filled" },
  { name: "Cockpit-middle", account: "filled", open: ({ scrollContent }) => scrollContent(600) },
  { name: "Cockpit-end", account: "filled", open: ({ scrollContent }) => scrollContent(4000) },
  { name: "Cockpit-payment", account: "filled", open: openPaymentSheet },
  {
    name: "Cockpit-discard",
    account: "filled",
    async open(driver) {
      await openPaymentSheet(driver);
      await driver.page.getByRole("textbox").first().fill("12");
      await driver.tapControl(driver.t("common.close"));
    },
  },
];
