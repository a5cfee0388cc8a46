import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { SPACING } from "../../lib/design/tokens.js";
import Logo from "../ui/Logo.jsx";
import Text from "../ui/Text.jsx";

export default function BrandHeader() {
  const { t } = useI18n();
  return (
    <View style={styles.header}>
      <Logo size={76} />
      <Text variant="pageTitle" role="heading">
        Alidade
      </Text>
      <Text color="muted" style={styles.tagline}>
        {t("auth.tagline")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    gap: SPACING.xs,
    paddingTop: SPACING.xxxl,
    paddingBottom: SPACING.sm,
  },
  tagline: { textAlign: "center" },
});
