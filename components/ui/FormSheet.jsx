import { useI18n } from "../../hooks/useI18n.js";
import Button from "./Button.jsx";
import Sheet from "./Sheet.jsx";

/** A `Sheet` with the Save button of `form`, which asks before discarding changes. */
export default function FormSheet({ form, ...props }) {
  const { t } = useI18n();
  const footer = <Button label={t("common.save")} onPress={form.submit} />;
  return <Sheet isDirty={form.isDirty} footer={footer} {...props} />;
}
