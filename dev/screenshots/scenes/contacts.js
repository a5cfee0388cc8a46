function openContacts({ t, tapControl }) {
  return tapControl(t("common.tabs.Contacts.full"));
}

async function openCard(driver, name = /Atelier Valbrune/) {
  await openContacts(driver);
  await driver.tapControl(name);
}

export const scenes = [
  { name: "Contacts", account: "empty", open: openContacts },
  { name: "Contacts", account: "filled", open: openContacts },
  {
    name: "ContactForm",
    account: "empty",
    open: ({ t, tapControl }) => tapControl(t("cockpit.empty.createClient")),
  },
  { name: "Contact", account: "filled", open: openCard },
  {
    name: "Contact-history",
    account: "filled",
    async open(driver) {
      await openCard(driver);
      await driver.scrollContent(2000);
    },
  },
  { name: "Contact-prospect", account: "filled", open: (driver) => openCard(driver, /Prospect$/) },
  {
    name: "Contact-followUp",
    account: "filled",
    async open(driver) {
      await openCard(driver);
      await driver.tapControl(driver.t("followUps.new"));
    },
  },
];
