import { useState } from "react";

import SopEditor from "../../../components/sops/SopEditor.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import { useServices } from "../../../providers/ServicesProvider.jsx";

/** Edits `{ sopId }`, or starts an SOP when opened without parameters. */
export default function SopEditorScreen({ navigation, route }) {
  const { random } = useServices();
  const [newSopId] = useState(random.createId);
  const [editorKey, setEditorKey] = useState(0);
  const sopId = route.params?.sopId ?? newSopId;
  const isNew = sopId === newSopId;

  function handleDone({ isStored }) {
    if (isNew && isStored) navigation.replace("Sop", { sopId });
    else navigation.goBack();
  }

  return (
    <Screen>
      <SopEditor
        key={editorKey}
        sopId={sopId}
        isNew={isNew}
        onDone={handleDone}
        onExternalChange={() => setEditorKey(editorKey + 1)}
      />
    </Screen>
  );
}
