import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import PickerField from "../ui/PickerField.jsx";
import ProjectSheet from "./ProjectSheet.jsx";

/** Selects or creates a project name. "" stands for no project. */
export default function ProjectField({ value, onChange, error }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t("tasks.project.label")}
        placeholder={t("common.optional")}
        text={value}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange("")}
      />
      {isOpen && (
        <ProjectSheet value={value} onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
