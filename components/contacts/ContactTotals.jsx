import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectBusiness } from "../../lib/business/selectors.js";
import { selectContactTotals } from "../../lib/contacts/history.js";
import Columns from "../ui/Columns.jsx";
import FigureCard from "../ui/FigureCard.jsx";

export default function ContactTotals({ contactId, today }) {
  const { t, formatAmount } = useI18n();
  const { vatExempt } = useStore(selectBusiness);
  const { invoicedCents, unpaidCents, overdueCents } = useStore(
    selectContactTotals,
    contactId,
    today,
  );
  return (
    <Columns>
      <FigureCard
        icon="file-text"
        label={t("contacts.invoiced")}
        value={formatAmount(invoicedCents)}
        caption={!vatExempt && t("contacts.includingVat")}
      />
      <FigureCard
        icon="clock"
        label={t("contacts.unpaid")}
        value={formatAmount(unpaidCents)}
        caption={overdueCents > 0 && t("contacts.overdue", { overdueCents })}
        captionColor="danger"
      />
    </Columns>
  );
}
