import { memo } from "react";
import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { SPACING } from "../../lib/design/tokens.js";
import { hasStepContent } from "../../lib/sops/selectors.js";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import Card from "../ui/Card.jsx";
import IconButton from "../ui/IconButton.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";
import MoveButtons from "./MoveButtons.jsx";
import RichTextField from "./RichTextField.jsx";
import TitleField from "./TitleField.jsx";

/** `onActivate` receives the field that the toolbar formats, or null. */
function StepEditor({ session, step, index, stepCount, autoFocus, onActivate }) {
  const { t } = useI18n();
  const { confirm } = useFeedback();
  const number = index + 1;
  const name = t("sops.step.name", { number });

  function confirmRemoval() {
    return confirm({
      title: t("sops.step.removeTitle", { number }),
      message: t("sops.step.removeMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
  }

  async function handleRemove() {
    if (hasStepContent(step) && !(await confirmRemoval())) return;
    onActivate(null);
    session.removeStep(step.id);
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Text variant="overline" color="accent" role="heading" style={styles.name}>
          {name}
        </Text>
        <MoveButtons
          name={name}
          index={index}
          itemCount={stepCount}
          onMove={(toIndex) => session.moveStep(index, toIndex)}
        />
        <IconButton
          variant="plain"
          icon="trash-2"
          label={t("sops.step.remove", { number })}
          onPress={handleRemove}
        />
      </Row>
      <TitleField
        accessibilityLabel={t("sops.step.title", { number })}
        placeholder={t("sops.step.titlePlaceholder")}
        value={step.title}
        autoFocus={autoFocus}
        onChange={(title) => session.updateStep(step.id, { title })}
        onFocus={() => onActivate(null)}
      />
      <RichTextField
        label={t("sops.step.text", { number })}
        placeholder={t("sops.step.textPlaceholder")}
        initialBlocks={step.blocks}
        onChange={(blocks) => session.updateStep(step.id, { blocks })}
        onActivate={onActivate}
      />
    </Card>
  );
}

export default memo(StepEditor);

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: 0 },
  header: { gap: 0, marginRight: -SPACING.xs, marginBottom: -SPACING.xs },
  name: { flex: 1 },
});
