import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectInvoicePayments } from "../../lib/payments/selectors.js";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";
import Text from "../ui/Text.jsx";

export default function InvoicePayments({ invoiceId }) {
  const { t, formatAmount, formatDate } = useI18n();
  const payments = useStore(selectInvoicePayments, invoiceId);
  if (payments.length === 0) return null;
  return (
    <Section title={t("payments.title")}>
      <RowGroup>
        {payments.map(({ id, kind, date, method, amountCents }) => (
          <ListRow
            key={id}
            title={t(`payments.kinds.${kind}`)}
            subtitle={`${formatDate(date)} · ${t(`payments.methods.${method}`)}`}
            trailing={<Text variant="amount">{formatAmount(amountCents)}</Text>}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
