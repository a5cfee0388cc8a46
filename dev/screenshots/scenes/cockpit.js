export const scenes = [
  { name: "Cockpit", account: "empty" },
  { name: "Cockpit", account: "filled" },
  { name: "Cockpit-middle", account: "filled", open: ({ scrollContent }) => scrollContent(600) },
  { name: "Cockpit-end", account: "filled", open: ({ scrollContent }) => scrollContent(4000) },
  {
    name: "Cockpit-payment",
    account: "filled",
    open: ({ t, tapControl }) => tapControl(new RegExp(`^${t("payments.record")},`)),
  },
];
