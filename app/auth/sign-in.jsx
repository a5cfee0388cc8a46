import BrandHeader from "../../components/auth/BrandHeader.jsx";
import EmailField from "../../components/auth/EmailField.jsx";
import SessionNotice from "../../components/sync/SessionNotice.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import FormBody from "../../components/ui/FormBody.jsx";
import PasswordField from "../../components/ui/PasswordField.jsx";
import Screen from "../../components/ui/Screen.jsx";
import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { AUTH_ERROR_FIELDS, signInSchema } from "../../lib/account/schemas.js";
import { useServices } from "../../providers/ServicesProvider.jsx";

export default function SignInScreen({ navigation }) {
  const { t } = useI18n();
  const { auth, views } = useServices();
  const form = useForm({
    initialValues: { email: "", password: "" },
    schema: signInSchema,
    errorFields: AUTH_ERROR_FIELDS,
    onSubmit: auth.signIn,
  });
  const { email } = form.values;

  return (
    <Screen>
      <FormBody>
        <BrandHeader />
        <SessionNotice />
        <Card>
          <EmailField {...form.getField("email")} />
          <PasswordField
            autoComplete="current-password"
            onSubmit={form.submit}
            {...form.getField("password")}
          />
          <Button label={t("auth.signIn")} isBusy={form.isBusy} onPress={form.submit} />
        </Card>
        <Button
          variant="outline"
          label={t("auth.createAccount")}
          onPress={() => navigation.navigate("SignUp", { email })}
        />
        <Button
          variant="link"
          label={t("auth.forgotPassword")}
          onPress={() => navigation.navigate("PasswordReset", { email })}
        />
        {views.SignInFooter && <views.SignInFooter />}
      </FormBody>
    </Screen>
  );
}
