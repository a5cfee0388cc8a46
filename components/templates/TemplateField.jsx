import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectEffectiveTemplate, selectTemplates } from "../../lib/templates/selectors.js";
import SelectField from "../ui/SelectField.jsx";

/** Selects the template of a draft, once there is a choice. */
export default function TemplateField({ value, ...field }) {
  const { t } = useI18n();
  const templates = useStore(selectTemplates);
  const template = useStore(selectEffectiveTemplate, value);
  if (templates.every(({ id }) => id === template?.id)) return null;
  const options = templates.map(({ id, name, layout }) => ({
    value: id,
    label: name,
    subtitle: t(`templates.layoutDescriptions.${layout}`),
  }));
  return (
    <SelectField label={t("templates.field")} options={options} value={template?.id} {...field} />
  );
}
