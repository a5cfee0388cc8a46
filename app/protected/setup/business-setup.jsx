import IdentityFields from "../../../components/business/IdentityFields.jsx";
import NumberingFields from "../../../components/business/NumberingFields.jsx";
import TaxFields from "../../../components/business/TaxFields.jsx";
import Button from "../../../components/ui/Button.jsx";
import FormBody from "../../../components/ui/FormBody.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import TabHeader from "../../../components/ui/TabHeader.jsx";
import Text from "../../../components/ui/Text.jsx";
import TextField from "../../../components/ui/TextField.jsx";
import { useForm } from "../../../hooks/useForm.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useSignOut } from "../../../hooks/useSignOut.js";
import { createBusiness } from "../../../lib/business/commands.js";
import { SETUP_DEFAULTS, setupSchema } from "../../../lib/business/schemas.js";
import { getProposedRate } from "../../../lib/finance/contributionRates.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";

export default function BusinessSetupScreen() {
  const { t, formatNumberInput } = useI18n();
  const context = useAccount();
  const signOut = useSignOut();
  const formatProposedRate = (activityType) => formatNumberInput(getProposedRate(activityType));
  const form = useForm({
    initialValues: {
      ...SETUP_DEFAULTS,
      contributionRate: formatProposedRate(SETUP_DEFAULTS.activityType),
    },
    schema: setupSchema,
    onSubmit: (values) => createBusiness(context, values),
  });

  function handleActivityChange(activityType) {
    form.setValues({ activityType, contributionRate: formatProposedRate(activityType) });
  }

  return (
    <Screen>
      <TabHeader overline={t("setup.overline")} title={t("setup.title")} />
      <FormBody footer={<Button label={t("setup.submit")} onPress={form.submit} />}>
        <Text color="muted">{t("setup.introduction")}</Text>
        <IdentityFields form={form} />
        <TaxFields form={form} onActivityChange={handleActivityChange}>
          <TextField
            type="decimal"
            suffix="%"
            label={t("setup.contributionRate")}
            hint={t("setup.contributionRateHint")}
            {...form.getField("contributionRate")}
          />
        </TaxFields>
        <NumberingFields form={form} />
        <Button variant="link" label={t("auth.signOut")} onPress={signOut} />
      </FormBody>
    </Screen>
  );
}
