import { isIssued } from "../../functions/domain/documentKind.js";
import { useI18n } from "../../hooks/useI18n.js";
import { usePaymentTransfer } from "../../hooks/usePaymentTransfer.js";
import { useStore } from "../../hooks/useStore.js";
import { selectPendingTransfer } from "../../lib/documents/paymentTransfer.js";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";

/** Offers to move a cancelled invoice's payments to its replacement. `invoiceId` is either one. */
export default function TransferNotice({ invoiceId, onAnswer }) {
  const { t } = useI18n();
  const offerTransfer = usePaymentTransfer();
  const transfer = useStore(selectPendingTransfer, invoiceId);
  if (!transfer) return null;

  const { invoice, amountCents } = transfer;
  if (!isIssued(invoice)) {
    return <Banner tone="blue" message={t("payments.transfer.draftNotice", { amountCents })} />;
  }

  async function handleTransfer() {
    await offerTransfer(invoice.id);
    onAnswer?.();
  }

  return (
    <Banner
      tone="blue"
      message={t("payments.transfer.notice", { amountCents, number: invoice.number })}
    >
      <Button label={t("payments.transfer.action")} onPress={handleTransfer} />
    </Banner>
  );
}
