import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { RADII, TOUCH_TARGET } from "../../lib/design/tokens.js";
import { ACCENT_PRESETS, parseAccentHex } from "../../lib/templates/schemas.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Disclosure from "../ui/Disclosure.jsx";
import Field from "../ui/Field.jsx";
import TextField from "../ui/TextField.jsx";
import Touchable from "../ui/Touchable.jsx";

export default function AccentField(field) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const selectedHex = parseAccentHex(field.value);
  return (
    <>
      <Field label={t("templates.accent")}>
        <View role="radiogroup" aria-label={t("templates.accent")} style={styles.swatches}>
          {Object.entries(ACCENT_PRESETS).map(([name, hex]) => (
            <Touchable
              key={name}
              role="radio"
              label={t(`templates.colors.${name}`)}
              aria-checked={hex === selectedHex}
              onPress={() => field.onChange(hex)}
              style={[
                styles.target,
                { borderColor: hex === selectedHex ? colors.text : "transparent" },
              ]}
            >
              <View style={[styles.swatch, { backgroundColor: hex, borderColor: colors.muted }]} />
            </Touchable>
          ))}
        </View>
      </Field>
      <Disclosure
        label={t("templates.customColor")}
        isInitiallyExpanded={!Object.values(ACCENT_PRESETS).includes(selectedHex)}
        hasError={Boolean(field.error)}
      >
        <TextField
          type="code"
          label={t("templates.colorCode")}
          hint={t("templates.colorCodeHint")}
          {...field}
        />
      </Disclosure>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap" },
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  swatch: { flex: 1, borderWidth: StyleSheet.hairlineWidth, borderRadius: RADII.pill },
});
