import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { RADII, TOUCH_TARGET } from "../../lib/design/tokens.js";
import { MARKS } from "../../lib/sops/richText.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Icon from "../ui/Icon.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";

const FORMATS = [...MARKS, "bulleted", "numbered"];

function FormatSymbol({ format, color }) {
  const { t } = useI18n();
  if (format === "bulleted") return <Icon name="list" size={20} color={color} />;
  return (
    <Text variant="section" color={color} allowFontScaling={false} style={styles[format]}>
      {t(`sops.formatSymbols.${format}`)}
    </Text>
  );
}

/** Formats the text of `field` (`{ formats, toggleFormat }`). It is disabled without a field. */
export default function FormatToolbar({ field }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <View role="toolbar" style={[styles.toolbar, { backgroundColor: colors.card }]}>
      {FORMATS.map((format) => {
        const isActive = Boolean(field?.formats.includes(format));
        return (
          <Touchable
            key={format}
            role="checkbox"
            aria-checked={isActive}
            label={t(`sops.formats.${format}`)}
            disabled={!field}
            onPress={() => field.toggleFormat(format)}
            style={[
              styles.button,
              isActive && { backgroundColor: colors.accent },
              !field && styles.disabled,
            ]}
          >
            <FormatSymbol format={format} color={isActive ? "onAccent" : "text"} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", borderRadius: RADII.control },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
  },
  disabled: { opacity: 0.35 },
  italic: { fontWeight: "500", fontStyle: "italic", paddingHorizontal: 2 },
  underline: { fontWeight: "500", textDecorationLine: "underline" },
  numbered: { fontWeight: "500" },
});
