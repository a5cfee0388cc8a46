import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectUnpaidTotals } from "../../lib/documents/selectors.js";
import Badge from "../ui/Badge.jsx";
import Row from "../ui/Row.jsx";

export default function OutstandingBadges({ today }) {
  const { t } = useI18n();
  const { totalCents, overdueCents } = useStore(selectUnpaidTotals, today);
  return (
    <Row isWrapping>
      <Badge icon="clock" label={t("documentList.unpaidTotal", { totalCents })} />
      {overdueCents > 0 && (
        <Badge
          tone="red"
          icon="alert-circle"
          label={t("documentList.overdueTotal", { overdueCents })}
        />
      )}
    </Row>
  );
}
