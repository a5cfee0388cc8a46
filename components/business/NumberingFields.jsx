import { getYear } from "../../functions/domain/dates.js";
import { formatDocumentNumber } from "../../functions/domain/numbering.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useToday } from "../../hooks/useToday.js";
import { parseSequence } from "../../lib/business/schemas.js";
import Card from "../ui/Card.jsx";
import Columns from "../ui/Columns.jsx";
import Disclosure from "../ui/Disclosure.jsx";
import Section from "../ui/Section.jsx";
import Text from "../ui/Text.jsx";
import TextField from "../ui/TextField.jsx";

/** The fields of `numberingSchema`. A series in `usedSeries` can no longer change its start. */
export default function NumberingFields({ form, usedSeries = [] }) {
  const { t } = useI18n();
  const year = getYear(useToday());
  const lastQuoteField = form.getField("lastQuoteSequence");
  const lastInvoiceField = form.getField("lastInvoiceSequence");

  function formatExample(series, lastSequenceText) {
    const lastSequence = (parseSequence(lastSequenceText) ?? 0) + 1;
    const number = formatDocumentNumber(form.values, { series, year, lastSequence });
    return t("setup.numberExample", { number: number.replace(/\s/g, "").toUpperCase() });
  }

  return (
    <Section title={t("setup.numbering")}>
      <Card>
        <Columns>
          <TextField
            type="code"
            label={t("setup.quotePrefix")}
            hint={formatExample("quote", lastQuoteField.value)}
            {...form.getField("quotePrefix")}
          />
          <TextField
            type="code"
            label={t("setup.invoicePrefix")}
            hint={formatExample("invoice", lastInvoiceField.value)}
            {...form.getField("invoicePrefix")}
          />
        </Columns>
        <TextField
          type="integer"
          suffix={t("setup.days")}
          label={t("setup.paymentTerms")}
          {...form.getField("paymentTermsDays")}
        />
        {usedSeries.length < 2 && (
          <Disclosure
            label={t("setup.otherTool", { year })}
            isInitiallyExpanded={Boolean(lastQuoteField.value || lastInvoiceField.value)}
            hasError={Boolean(lastQuoteField.error || lastInvoiceField.error)}
          >
            <Text color="muted">{t("setup.otherToolHint")}</Text>
            <Columns>
              {!usedSeries.includes("quote") && (
                <TextField
                  type="integer"
                  label={t("setup.lastQuoteSequence")}
                  {...lastQuoteField}
                />
              )}
              {!usedSeries.includes("invoice") && (
                <TextField
                  type="integer"
                  label={t("setup.lastInvoiceSequence")}
                  {...lastInvoiceField}
                />
              )}
            </Columns>
          </Disclosure>
        )}
      </Card>
    </Section>
  );
}
