import { useI18n } from "../../hooks/useI18n.js";
import Badge from "../ui/Badge.jsx";
import Button from "../ui/Button.jsx";
import Row from "../ui/Row.jsx";

/** Names the filter with which another screen opened a list, and removes it. */
export default function ActiveFilter({ label, onClear }) {
  const { t } = useI18n();
  return (
    <Row isSpread>
      <Badge tone="accent" icon="filter" label={label} />
      <Button variant="link" label={t("common.showAll")} onPress={onClear} />
    </Row>
  );
}
