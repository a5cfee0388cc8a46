import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectBusiness } from "../../lib/business/selectors.js";
import { saveRegime } from "../../lib/finance/commands.js";
import {
  DECLARATION_FREQUENCIES,
  getDeclarationFrequency,
  isSoleProprietor,
} from "../../lib/finance/regime.js";
import { regimeSchema } from "../../lib/finance/schemas.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Button from "../ui/Button.jsx";
import ChoiceField from "../ui/ChoiceField.jsx";
import DateField from "../ui/DateField.jsx";
import Sheet from "../ui/Sheet.jsx";

export default function RegimeSheet({ onClose }) {
  const { t, buildOptions } = useI18n();
  const context = useAccount();
  const business = useStore(selectBusiness);
  const hasFrequency = isSoleProprietor(business);
  const form = useForm({
    initialValues: {
      startDate: business.startDate ?? null,
      ...(hasFrequency && { declarationFrequency: getDeclarationFrequency(business) }),
    },
    schema: regimeSchema,
    async onSubmit(values) {
      await saveRegime(context, values);
      onClose();
    },
  });

  return (
    <Sheet
      title={t("declarations.regime.title")}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button label={t("common.save")} onPress={form.submit} />}
    >
      <DateField
        isOptional
        label={t("declarations.regime.startDate")}
        hint={t("declarations.regime.startDateHint")}
        placeholder={t("common.optional")}
        {...form.getField("startDate")}
      />
      {hasFrequency && (
        <ChoiceField
          label={t("declarations.regime.frequency")}
          options={buildOptions("declarations.regime.frequencies", DECLARATION_FREQUENCIES)}
          {...form.getField("declarationFrequency")}
        />
      )}
    </Sheet>
  );
}
