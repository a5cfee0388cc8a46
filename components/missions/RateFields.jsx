import { useI18n } from "../../hooks/useI18n.js";
import { BILLING_UNITS } from "../../lib/missions/schemas.js";
import ChoiceField from "../ui/ChoiceField.jsx";
import Columns from "../ui/Columns.jsx";
import TextField from "../ui/TextField.jsx";

/** The `billingUnit`, `rateCents` and `hoursPerDay` fields of a form. */
export default function RateFields({ form }) {
  const { t, buildOptions } = useI18n();
  return (
    <>
      <ChoiceField
        label={t("missions.billingUnit")}
        options={buildOptions("missions.billingUnits", BILLING_UNITS)}
        {...form.getField("billingUnit")}
      />
      <Columns>
        <TextField
          type="decimal"
          label={t(`missions.rates.${form.values.billingUnit}`)}
          suffix="€"
          {...form.getField("rateCents")}
        />
        <TextField
          type="decimal"
          label={t("missions.hoursPerDay")}
          suffix="h"
          {...form.getField("hoursPerDay")}
        />
      </Columns>
    </>
  );
}
