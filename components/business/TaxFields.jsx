import { useI18n } from "../../hooks/useI18n.js";
import { ACTIVITY_TYPES } from "../../lib/business/schemas.js";
import Card from "../ui/Card.jsx";
import ChoiceField from "../ui/ChoiceField.jsx";
import Section from "../ui/Section.jsx";
import SwitchField from "../ui/SwitchField.jsx";
import TextField from "../ui/TextField.jsx";

/** The fields of `taxSchema`. `children` follow the activity type. */
export default function TaxFields({ form, onActivityChange, children }) {
  const { t, buildOptions } = useI18n();
  const activityField = form.getField("activityType");
  const { vatExempt } = form.values;
  return (
    <Section title={t("setup.tax")}>
      <Card>
        <ChoiceField
          label={t("setup.activityType")}
          options={buildOptions("setup.activityTypes", ACTIVITY_TYPES)}
          value={activityField.value}
          onChange={onActivityChange ?? activityField.onChange}
        />
        {children}
        <SwitchField
          label={t("setup.vatExempt")}
          hint={t(vatExempt ? "setup.vatExemptHint" : "setup.vatChargedHint")}
          {...form.getField("vatExempt")}
        />
        <TextField
          type="code"
          label={t("common.vatNumber")}
          placeholder={vatExempt ? t("common.optional") : "FR"}
          {...form.getField("vatNumber")}
        />
      </Card>
    </Section>
  );
}
