import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectReversiblePayments } from "../../lib/documents/reversiblePayments.js";
import ReversalSheet from "../finance/ReversalSheet.jsx";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";
import Columns from "../ui/Columns.jsx";
import OptionSheet from "../ui/OptionSheet.jsx";
import PaymentSheet from "./PaymentSheet.jsx";

/** Offers a refund for money received in excess, or a reversal for a payment entered by mistake. */
export default function OverpaymentNotice({ summary: { document, balanceCents } }) {
  const { t, formatAmount, formatDate } = useI18n();
  const payments = useStore(selectReversiblePayments, document.id);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const openReversal = (entryId) => setSheet({ name: "reversal", entryId });
  const receiptOptions = payments
    .filter(({ kind }) => kind === "receipt")
    .map(({ id, amountCents, date, method }) => ({
      value: id,
      label: formatAmount(amountCents),
      subtitle: `${formatDate(date)} · ${t(`payments.methods.${method}`)}`,
    }));

  function handleReverse() {
    if (receiptOptions.length === 1) openReversal(receiptOptions[0].value);
    else setSheet({ name: "receipts" });
  }

  return (
    <>
      {balanceCents < 0 && (
        <Banner message={t("payments.overpayment.message", { overpaidCents: -balanceCents })}>
          <Columns>
            <Button
              variant="secondary"
              label={t("payments.overpayment.reverse")}
              onPress={handleReverse}
            />
            <Button
              label={t("payments.overpayment.refund")}
              onPress={() => setSheet({ name: "refund" })}
            />
          </Columns>
        </Banner>
      )}
      {sheet?.name === "refund" && (
        <PaymentSheet isRefund invoiceId={document.id} onClose={closeSheet} />
      )}
      {sheet?.name === "receipts" && (
        <OptionSheet
          title={t("payments.overpayment.choose")}
          options={receiptOptions}
          onSelect={openReversal}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === "reversal" && <ReversalSheet entryId={sheet.entryId} onClose={closeSheet} />}
    </>
  );
}
