import { useI18n } from "../../hooks/useI18n.js";
import EmptyState from "./EmptyState.jsx";
import Screen from "./Screen.jsx";
import StackHeader from "./StackHeader.jsx";

/** Replaces a pushed screen whose row has been deleted. */
export default function DeletedRowScreen({ title }) {
  const { t } = useI18n();
  return (
    <Screen>
      <StackHeader title={title} />
      <EmptyState
        icon="trash-2"
        title={t("common.deletedTitle")}
        message={t("errors.rowDeleted")}
      />
    </Screen>
  );
}
