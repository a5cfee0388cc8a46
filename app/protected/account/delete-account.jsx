import Banner from "../../../components/ui/Banner.jsx";
import Button from "../../../components/ui/Button.jsx";
import Card from "../../../components/ui/Card.jsx";
import FormBody from "../../../components/ui/FormBody.jsx";
import PasswordField from "../../../components/ui/PasswordField.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import Text from "../../../components/ui/Text.jsx";
import TextField from "../../../components/ui/TextField.jsx";
import { useForm } from "../../../hooks/useForm.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { requestAccountDeletion } from "../../../lib/account/deletion.js";
import { buildDeletionSchema } from "../../../lib/account/schemas.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useUser } from "../../../providers/SessionProvider.jsx";

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useI18n();
  const context = useAccount();
  const { email } = useUser();
  const word = t("account.deletion.word");
  const form = useForm({
    initialValues: { confirmation: "", password: "" },
    schema: buildDeletionSchema(word),
    errorFields: { wrongCredentials: "password", recentSignInRequired: "password" },
    onSubmit: (values) => requestAccountDeletion(context, values),
  });

  return (
    <Screen>
      <StackHeader title={t("account.deletion.title")} />
      <FormBody
        footer={
          <Button variant="danger" label={t("account.deletion.submit")} onPress={form.submit} />
        }
      >
        <Banner tone="red" icon="alert-triangle" message={t("account.deletion.warning")} />
        <Text>{t("account.deletion.scope", { email })}</Text>
        <Card>
          <Text variant="section" role="heading">
            {t("account.deletion.exportTitle")}
          </Text>
          <Text color="muted">{t("account.deletion.retention")}</Text>
          <Button
            icon="download"
            label={t("account.deletion.export")}
            isDisabled={form.isBusy}
            onPress={() => navigation.navigate("DataExport")}
          />
        </Card>
        <Card>
          <TextField
            type="code"
            autoComplete="off"
            label={t("account.deletion.confirmation", { word })}
            {...form.getField("confirmation")}
          />
          <PasswordField autoComplete="current-password" {...form.getField("password")} />
        </Card>
      </FormBody>
    </Screen>
  );
}
