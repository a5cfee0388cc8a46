function openContacts({ t, tapControl }) {
  return tapControl(t("common.tabs.Contacts.full"));
}

export const scenes = [
  { name: "Contacts", account: "empty", open: openContacts },
  { name: "Contacts", account: "filled", open: openContacts },
  {
    name: "ContactForm",
    account: "empty",
    open: ({ t, tapControl }) => tapControl(t("cockpit.empty.createClient")),
  },
];
