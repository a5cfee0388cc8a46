import { useI18n } from "../../hooks/useI18n.js";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import Button from "./Button.jsx";

/** Runs `onDelete` after a confirmation that is titled `label` and explained by `message`. */
export default function DeleteButton({ label, message, onDelete }) {
  const { t } = useI18n();
  const { confirm } = useFeedback();

  async function handlePress() {
    const confirmLabel = t("common.delete");
    if (await confirm({ title: label, message, confirmLabel, isDestructive: true }))
      await onDelete();
  }

  return <Button variant="secondary" icon="trash-2" label={label} onPress={handlePress} />;
}
