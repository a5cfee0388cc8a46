import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { useI18n } from "../../hooks/useI18n.js";

export default function LoadingState() {
  const { t } = useI18n();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t("common.loading")} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
});
