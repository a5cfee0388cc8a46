import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectLinkableQuotes } from "../../lib/missions/selectors.js";
import ContactField from "../contacts/ContactField.jsx";
import SelectField from "../ui/SelectField.jsx";

/** The client and the optional quote of a mission that has no quote yet. */
export default function MissionClientFields({ form }) {
  const { t, formatAmount } = useI18n();
  const quotes = useStore(selectLinkableQuotes, form.values.contactId);
  const quoteOptions = quotes.map((quote) => ({
    value: quote.id,
    label: `${quote.number} · ${formatAmount(quote.totalInclTaxCents)}`,
    subtitle: quote.lines[0].description,
  }));
  return (
    <>
      <ContactField
        {...form.getField("contactId")}
        onChange={(contactId) => form.setValues({ contactId, quoteId: null })}
      />
      {quotes.length > 0 && (
        <SelectField
          isOptional
          label={t("missions.quote")}
          placeholder={t("common.optional")}
          options={quoteOptions}
          {...form.getField("quoteId")}
        />
      )}
    </>
  );
}
