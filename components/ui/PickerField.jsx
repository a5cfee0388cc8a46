import { StyleSheet } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { useI18n } from "../../hooks/useI18n.js";
import { SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import Field from "./Field.jsx";
import Icon from "./Icon.jsx";
import IconButton from "./IconButton.jsx";
import InputFrame from "./InputFrame.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

/** A field that shows `text` and opens a picker. With `onClear`, a filled value can be removed. */
export default function PickerField({
  label,
  accessibilityLabel = label,
  hint,
  error,
  text,
  placeholder,
  icon = "chevron-down",
  onPress,
  onClear,
}) {
  const { t } = useI18n();
  const isClearable = Boolean(onClear && text);

  function handlePress() {
    KeyboardController.dismiss();
    onPress();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame hasError={Boolean(error)}>
        <Touchable
          label={accessibilityLabel}
          aria-valuetext={text || placeholder}
          onPress={handlePress}
          style={styles.button}
        >
          <Text color={text ? "text" : "muted"} style={styles.text}>
            {text || placeholder}
          </Text>
          {!isClearable && <Icon name={icon} size={16} color="muted" />}
        </Touchable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon="x"
            label={t("common.clearField", { label: accessibilityLabel })}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  text: { flex: 1 },
});
