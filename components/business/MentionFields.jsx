import { useI18n } from "../../hooks/useI18n.js";
import Card from "../ui/Card.jsx";
import Disclosure from "../ui/Disclosure.jsx";
import Section from "../ui/Section.jsx";
import SwitchField from "../ui/SwitchField.jsx";
import TextField from "../ui/TextField.jsx";

const TRADE_FIELDS = ["rcsCity", "insurance", "trainingNumber"];

/** The optional details that documents print: bank account, contact and trade-specific mentions. */
export default function MentionFields({ form }) {
  const { t } = useI18n();
  const getField = (name) => ({
    label: t(`settings.details.${name}`),
    hint: t(`settings.details.${name}Hint`),
    ...form.getField(name),
  });
  return (
    <Section title={t("settings.details.mentions")}>
      <Card>
        <TextField type="code" {...getField("iban")} />
        <TextField
          type="code"
          label="BIC"
          placeholder={t("common.optional")}
          {...form.getField("bic")}
        />
        <TextField
          type="email"
          autoComplete="email"
          label={t("common.email")}
          {...form.getField("email")}
        />
        <TextField
          type="phone"
          autoComplete="tel"
          label={t("common.phone")}
          {...form.getField("phone")}
        />
        {!form.values.vatExempt && <SwitchField {...getField("hasVatOnDebits")} />}
        <Disclosure
          label={t("settings.details.tradeMentions")}
          isInitiallyExpanded={TRADE_FIELDS.some((name) => form.values[name])}
          hasError={TRADE_FIELDS.some((name) => form.getField(name).error)}
        >
          {TRADE_FIELDS.map((name) => (
            <TextField key={name} {...getField(name)} />
          ))}
        </Disclosure>
      </Card>
    </Section>
  );
}
