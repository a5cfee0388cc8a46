import { useState } from "react";

import EmailField from "../../components/auth/EmailField.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import FormBody from "../../components/ui/FormBody.jsx";
import Screen from "../../components/ui/Screen.jsx";
import StackHeader from "../../components/ui/StackHeader.jsx";
import Text from "../../components/ui/Text.jsx";
import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { AUTH_ERROR_FIELDS, passwordResetSchema } from "../../lib/account/schemas.js";
import { useServices } from "../../providers/ServicesProvider.jsx";

export default function PasswordResetScreen({ route }) {
  const { t, language } = useI18n();
  const { auth } = useServices();
  const [recipient, setRecipient] = useState(null);
  const form = useForm({
    initialValues: { email: route.params.email },
    schema: passwordResetSchema,
    errorFields: AUTH_ERROR_FIELDS,
    async onSubmit({ email }) {
      await auth.sendPasswordReset({ email, language });
      setRecipient(email);
    },
  });

  return (
    <Screen>
      <StackHeader title={t("auth.resetTitle")} />
      <FormBody
        footer={
          <Button label={t("auth.sendResetLink")} isBusy={form.isBusy} onPress={form.submit} />
        }
      >
        <Text color="muted">{t("auth.resetIntroduction")}</Text>
        <Card>
          <EmailField autoFocus onSubmit={form.submit} {...form.getField("email")} />
        </Card>
        {recipient && (
          <Banner tone="green" icon="mail" message={t("auth.resetSent", { email: recipient })} />
        )}
      </FormBody>
    </Screen>
  );
}
