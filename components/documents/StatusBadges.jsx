import { useI18n } from "../../hooks/useI18n.js";
import Badge from "../ui/Badge.jsx";
import Row from "../ui/Row.jsx";

const STATUS_TONES = {
  draft: "amber",
  sent: "blue",
  accepted: "green",
  paid: "green",
  partially_paid: "orange",
  overdue: "red",
  rejected: "red",
  expired: "grey",
  replaced: "grey",
  cancelled: "grey",
};

/** Shows the status of a document summary, after its kind for deposits and credit notes. */
export default function StatusBadges({ summary: { document, kind, status }, isKindHidden }) {
  const { t } = useI18n();
  const hasKindBadge = !isKindHidden && (kind === "depositInvoice" || kind === "creditNote");
  const hasStatusBadge = kind !== "creditNote" || status === "draft";
  return (
    <Row>
      {hasKindBadge && <Badge tone="purple" label={t(`documents.kindBadges.${kind}`)} />}
      {hasStatusBadge && (
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`documents.statuses.${document.type}.${status}`)}
        />
      )}
    </Row>
  );
}
