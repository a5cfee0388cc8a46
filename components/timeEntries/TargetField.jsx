import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { getTargetId, selectTargetTitle } from "../../lib/timeEntries/links.js";
import { selectTargetLinks, selectTargetOptions } from "../../lib/timeEntries/targetOptions.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import OptionSheet from "../ui/OptionSheet.jsx";
import PickerField from "../ui/PickerField.jsx";

function TargetSheet(props) {
  const options = useStore(selectTargetOptions);
  return <OptionSheet options={options} {...props} />;
}

/** Selects a task or a mission. `onChange` receives `{ taskId, missionId, project }`. */
export default function TargetField({ value, onChange }) {
  const { t } = useI18n();
  const { store } = useAccount();
  const title = useStore(selectTargetTitle, value.taskId, value.missionId);
  const [isOpen, setIsOpen] = useState(false);
  const label = t("tasks.time.target");

  function handleSelect(targetId) {
    setIsOpen(false);
    onChange(selectTargetLinks(store.getState(), targetId));
  }

  return (
    <>
      <PickerField
        label={label}
        placeholder={t("common.optional")}
        text={title}
        onPress={() => setIsOpen(true)}
        onClear={() => handleSelect(null)}
      />
      {isOpen && (
        <TargetSheet
          title={label}
          value={getTargetId(value)}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
