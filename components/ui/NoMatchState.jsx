import { useI18n } from "../../hooks/useI18n.js";
import Button from "./Button.jsx";
import EmptyState from "./EmptyState.jsx";

/** Shown when a search or a filter hides every row. */
export default function NoMatchState({ onReset }) {
  const { t } = useI18n();
  return (
    <EmptyState icon="search" title={t("common.noMatch")} message={t("common.noMatchMessage")}>
      <Button variant="secondary" label={t("common.showAll")} onPress={onReset} />
    </EmptyState>
  );
}
