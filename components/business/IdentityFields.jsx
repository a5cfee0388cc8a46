import { useI18n } from "../../hooks/useI18n.js";
import { LEGAL_FORMS } from "../../lib/business/schemas.js";
import Card from "../ui/Card.jsx";
import Section from "../ui/Section.jsx";
import SelectField from "../ui/SelectField.jsx";
import SwitchField from "../ui/SwitchField.jsx";
import TextField from "../ui/TextField.jsx";
import AddressFields from "./AddressFields.jsx";

/** The fields of `identitySchema`. */
export default function IdentityFields({ form }) {
  const { t } = useI18n();
  const isSoleProprietor = form.values.legalForm === "EI";
  const legalFormOptions = LEGAL_FORMS.map((value) => ({
    value,
    label: value === "EI" ? t("setup.soleProprietor") : value,
  }));
  return (
    <Section title={t("setup.identity")}>
      <Card>
        <TextField
          type="name"
          autoComplete="name"
          label={t("setup.legalName")}
          hint={isSoleProprietor ? t("setup.legalNameHint") : undefined}
          {...form.getField("legalName")}
        />
        <TextField
          type="name"
          label={t("setup.tradeName")}
          placeholder={t("common.optional")}
          {...form.getField("tradeName")}
        />
        <SelectField
          label={t("setup.legalForm")}
          options={legalFormOptions}
          {...form.getField("legalForm")}
        />
        {!isSoleProprietor && (
          <TextField
            type="decimal"
            suffix="€"
            label={t("setup.shareCapital")}
            {...form.getField("shareCapitalCents")}
          />
        )}
        {!form.values.isCompanyIdPending && (
          <TextField type="integer" label={t("common.companyId")} {...form.getField("companyId")} />
        )}
        <SwitchField label={t("setup.companyIdPending")} {...form.getField("isCompanyIdPending")} />
        <AddressFields form={form} isOwnAddress />
      </Card>
    </Section>
  );
}
