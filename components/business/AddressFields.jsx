import { useMemo } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { listCountryOptions } from "../../lib/i18n/countries.js";
import Columns from "../ui/Columns.jsx";
import SelectField from "../ui/SelectField.jsx";
import TextField from "../ui/TextField.jsx";

/** Edits the address at `name` in `form`. The user's own address is in France, and autofills. */
export default function AddressFields({ form, name = "address", isOwnAddress }) {
  const { t, language } = useI18n();
  const countryOptions = useMemo(() => listCountryOptions(language), [language]);
  const countryField = form.getField(`${name}.country`);
  const getAutoComplete = (hint) => (isOwnAddress ? hint : "off");
  return (
    <>
      <TextField
        label={t("common.street")}
        autoCorrect={false}
        autoComplete={getAutoComplete("street-address")}
        {...form.getField(`${name}.street`)}
      />
      <Columns>
        <TextField
          type={countryField.value === "FR" ? "integer" : "code"}
          label={t("common.postcode")}
          autoComplete={getAutoComplete("postal-code")}
          {...form.getField(`${name}.postcode`)}
        />
        <TextField type="name" label={t("common.city")} {...form.getField(`${name}.city`)} />
      </Columns>
      {!isOwnAddress && (
        <SelectField label={t("common.country")} options={countryOptions} {...countryField} />
      )}
    </>
  );
}
