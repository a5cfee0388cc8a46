import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { SPACING } from "../../lib/design/tokens.js";
import Icon from "./Icon.jsx";
import IconButton from "./IconButton.jsx";
import TextField from "./TextField.jsx";

export default function SearchField({ label, value, onChange, autoFocus }) {
  const { t } = useI18n();
  return (
    <TextField
      type="search"
      accessibilityLabel={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      autoFocus={autoFocus}
      leading={
        <View style={styles.icon}>
          <Icon name="search" color="muted" />
        </View>
      }
      trailing={
        value !== "" && (
          <IconButton
            variant="plain"
            icon="x"
            label={t("common.clearSearch")}
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: SPACING.sm },
});
