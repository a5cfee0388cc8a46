import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { useAction } from "../../hooks/useAction.js";
import { useI18n } from "../../hooks/useI18n.js";
import { SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Field from "./Field.jsx";
import InputFrame from "./InputFrame.jsx";
import Text from "./Text.jsx";

const UNCORRECTED = { autoCapitalize: "none", autoCorrect: false };

const PROPS_BY_TYPE = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { ...UNCORRECTED, inputMode: "email" },
  password: UNCORRECTED,
  url: { ...UNCORRECTED, inputMode: "url" },
  phone: { inputMode: "tel" },
  decimal: { inputMode: "decimal", selectTextOnFocus: true },
  integer: { inputMode: "numeric" },
  code: { autoCapitalize: "characters", autoCorrect: false },
  search: {
    ...UNCORRECTED,
    returnKeyType: "search",
    submitBehavior: "blurAndSubmit",
    onSubmitEditing: undefined,
  },
  multiline: {
    multiline: true,
    returnKeyType: "default",
    submitBehavior: "newline",
    onSubmitEditing: undefined,
  },
};

function focusNextField() {
  KeyboardController.setFocusTo("next");
}

/**
 * `type` selects the keyboard. The return key moves to the next field, or calls `onSubmit` if
 * given. `suffix` is a unit; `leading` and `trailing` are elements. Other props go to TextInput.
 */
export default function TextField({
  label,
  accessibilityLabel,
  hint,
  error,
  type = "text",
  suffix,
  leading,
  trailing,
  onChange,
  onBlur,
  onFocus,
  onSubmit,
  ...props
}) {
  const { t } = useI18n();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { run: runSubmit } = useAction(onSubmit);
  const submitProps = onSubmit
    ? { returnKeyType: "done", onSubmitEditing: () => void runSubmit() }
    : { returnKeyType: "next", onSubmitEditing: focusNextField };

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame hasError={Boolean(error)} isFocused={isFocused}>
        {leading}
        <TextInput
          aria-label={accessibilityLabel ?? label}
          accessibilityHint={error ?? hint}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          submitBehavior="submit"
          // Without it, the return button above an iOS number pad is always in English.
          inputAccessoryViewButtonLabel={t(onSubmit ? "common.done" : "common.next")}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          style={[styles.input, { color: colors.text }]}
          {...submitProps}
          {...PROPS_BY_TYPE[type]}
          {...props}
        />
        {Boolean(suffix) && (
          <Text color="muted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailing}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 220,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  suffix: { paddingRight: SPACING.sm },
});
