import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectMissionOptions } from "../../lib/missions/options.js";
import { selectRow } from "../../lib/store/selectors.js";
import OptionSheet from "../ui/OptionSheet.jsx";
import PickerField from "../ui/PickerField.jsx";

function MissionSheet(props) {
  const { t } = useI18n();
  const options = useStore(selectMissionOptions);
  return <OptionSheet title={t("missions.choose")} options={options} {...props} />;
}

/** Selects a mission by id. `isOptional` allows clearing it to null. */
export default function MissionField({ value, onChange, isOptional, ...props }) {
  const { t } = useI18n();
  const mission = useStore(selectRow, "missions", value);
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(missionId) {
    setIsOpen(false);
    onChange(missionId);
  }

  return (
    <>
      <PickerField
        label={t("missions.mission")}
        placeholder={t("missions.choose")}
        text={mission?.title}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
        {...props}
      />
      {isOpen && (
        <MissionSheet value={value} onSelect={handleSelect} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
