import { useI18n } from "../../hooks/useI18n.js";
import Button from "./Button.jsx";

/** The action of a `Section` that adds a row. `label` names the row for screen readers. */
export default function AddButton({ label, onPress }) {
  const { t } = useI18n();
  return (
    <Button
      variant="link"
      icon="plus"
      label={t("common.add")}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}
