import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { normalizeText } from "../../lib/search.js";
import { selectProjectNames } from "../../lib/tasks/projects.js";
import Button from "../ui/Button.jsx";
import OptionSheet from "../ui/OptionSheet.jsx";
import Text from "../ui/Text.jsx";

/** Selects the name of an existing project, or a newly typed one. */
export default function ProjectSheet({ value, onSelect, onClose }) {
  const { t } = useI18n();
  const names = useStore(selectProjectNames);

  function handleSelect(name) {
    onClose();
    onSelect(name);
  }

  function renderCreateAction(name) {
    if (name === "") return <Text color="muted">{t("tasks.project.createHint")}</Text>;
    if (names.some((candidate) => normalizeText(candidate) === normalizeText(name))) return null;
    return (
      <Button
        variant="outline"
        icon="plus"
        label={t("tasks.project.create", { name })}
        onPress={() => handleSelect(name)}
      />
    );
  }

  return (
    <OptionSheet
      title={t("tasks.project.choose")}
      searchLabel={t("tasks.project.name")}
      options={names.map((name) => ({ value: name, label: name }))}
      value={value}
      renderAction={renderCreateAction}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
