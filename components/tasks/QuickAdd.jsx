import { useState } from "react";
import { Keyboard, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { saveTask } from "../../lib/tasks/commands.js";
import { NO_PROJECT_FIELDS } from "../../lib/tasks/projects.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import IconButton from "../ui/IconButton.jsx";
import TextField from "../ui/TextField.jsx";
import ProjectPills from "./ProjectPills.jsx";

/** Adds a task and keeps the keyboard and the project for the next one. */
export default function QuickAdd({ inputRef }) {
  const { t, describeError } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const [text, setText] = useState("");
  const [error, setError] = useState(null);
  const [projectFields, setProjectFields] = useState(NO_PROJECT_FIELDS);
  const [isExpanded, setIsExpanded] = useState(false);
  const title = text.trim();

  function handleChange(nextText) {
    setText(nextText);
    setError(null);
    setIsExpanded(true);
  }

  async function handleSubmit() {
    if (title === "") return Keyboard.dismiss();
    // Cleared before the commit, which would otherwise erase the first letters of the next task.
    setText("");
    try {
      await saveTask(context, { ...projectFields, title });
      showMessage(t("tasks.added"));
    } catch (saveError) {
      setText((nextText) => `${title} ${nextText}`.trim());
      setError(saveError);
    }
  }

  return (
    <View>
      <TextField
        ref={inputRef}
        accessibilityLabel={t("tasks.new")}
        placeholder={t("tasks.new")}
        value={text}
        error={error ? describeError(error) : undefined}
        onChange={handleChange}
        onFocus={() => setIsExpanded(true)}
        onSubmit={handleSubmit}
        trailing={
          <IconButton
            variant="plain"
            icon="plus"
            label={t("tasks.add")}
            onPress={title === "" ? () => inputRef.current.focus() : handleSubmit}
          />
        }
      />
      {isExpanded && <ProjectPills value={projectFields} onChange={setProjectFields} />}
    </View>
  );
}
