export const scenes = [
  { name: "SignIn", account: "signedOut" },
  {
    name: "SignIn-refused",
    account: "signedOut",
    async open({ t, page, fillField, tapControl }) {
      await fillField(t("common.email"), "camille@example.com");
      await fillField(t("common.password"), "incorrect");
      await tapControl(t("auth.signIn"));
      await page.getByText(t("errors.wrongCredentials")).waitFor();
    },
  },
  {
    name: "SignUp",
    account: "signedOut",
    open: ({ t, tapControl }) => tapControl(t("auth.createAccount")),
  },
  {
    name: "PasswordReset",
    account: "signedOut",
    open: ({ t, tapControl }) => tapControl(t("auth.forgotPassword")),
  },
  { name: "BusinessSetup", account: "new" },
  { name: "BusinessSetup-end", account: "new", open: ({ scrollContent }) => scrollContent(2000) },
];
