import EmailField from "../../components/auth/EmailField.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import FormBody from "../../components/ui/FormBody.jsx";
import PasswordField from "../../components/ui/PasswordField.jsx";
import Screen from "../../components/ui/Screen.jsx";
import StackHeader from "../../components/ui/StackHeader.jsx";
import Text from "../../components/ui/Text.jsx";
import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { AUTH_ERROR_FIELDS, MIN_PASSWORD_LENGTH, signUpSchema } from "../../lib/account/schemas.js";
import { useServices } from "../../providers/ServicesProvider.jsx";

export default function SignUpScreen({ route }) {
  const { t } = useI18n();
  const { auth } = useServices();
  const form = useForm({
    initialValues: { email: route.params.email, password: "" },
    schema: signUpSchema,
    errorFields: AUTH_ERROR_FIELDS,
    onSubmit: auth.signUp,
  });

  return (
    <Screen>
      <StackHeader title={t("auth.createAccount")} />
      <FormBody
        footer={<Button label={t("auth.signUp")} isBusy={form.isBusy} onPress={form.submit} />}
      >
        <Text color="muted">{t("auth.signUpIntroduction")}</Text>
        <Card>
          <EmailField autoFocus {...form.getField("email")} />
          <PasswordField
            autoComplete="new-password"
            hint={t("auth.passwordHint", { min: MIN_PASSWORD_LENGTH })}
            onSubmit={form.submit}
            {...form.getField("password")}
          />
        </Card>
      </FormBody>
    </Screen>
  );
}
