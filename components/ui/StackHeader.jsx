import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useContentStyle } from "../../hooks/useContentStyle.js";
import { useI18n } from "../../hooks/useI18n.js";
import { SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import IconButton from "./IconButton.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

/** The header of a pushed screen. `action` is one `IconButton`; `children` go under the title. */
export default function StackHeader({ title, action, children }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, useContentStyle()]}>
      <Row>
        <IconButton icon="arrow-left" label={t("common.back")} onPress={navigation.goBack} />
        <Text variant="section" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <View style={styles.action}>{action}</View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  title: { flex: 1, textAlign: "center" },
  action: { minWidth: TOUCH_TARGET },
});
