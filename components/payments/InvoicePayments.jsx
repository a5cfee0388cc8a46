import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectReversiblePayments } from "../../lib/documents/reversiblePayments.js";
import { selectInvoicePayments } from "../../lib/payments/selectors.js";
import ReversalSheet from "../finance/ReversalSheet.jsx";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";
import Text from "../ui/Text.jsx";

/** The payments of an invoice. Tapping one offers its reversal. */
export default function InvoicePayments({ invoiceId }) {
  const { t, formatAmount, formatDate } = useI18n();
  const payments = useStore(selectInvoicePayments, invoiceId);
  const reversiblePayments = useStore(selectReversiblePayments, invoiceId);
  const [reversingId, setReversingId] = useState(null);
  if (payments.length === 0) return null;
  return (
    <Section title={t("payments.title")}>
      <RowGroup>
        {payments.map((payment) => (
          <ListRow
            key={payment.id}
            title={t(`payments.kinds.${payment.kind}`)}
            subtitle={`${formatDate(payment.date)} · ${t(`payments.methods.${payment.method}`)}`}
            trailing={<Text variant="amount">{formatAmount(payment.amountCents)}</Text>}
            onPress={
              reversiblePayments.includes(payment) ? () => setReversingId(payment.id) : undefined
            }
          />
        ))}
      </RowGroup>
      {reversingId && <ReversalSheet entryId={reversingId} onClose={() => setReversingId(null)} />}
    </Section>
  );
}
