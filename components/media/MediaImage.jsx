import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { useI18n } from "../../hooks/useI18n.js";
import { useImageUri } from "../../hooks/useImageUri.js";
import Icon from "../ui/Icon.jsx";

/** Shows the image of a `{ url, localUri }` source in the box that `style` sizes. */
export default function MediaImage({ source, label, contentFit = "contain", style }) {
  const { t } = useI18n();
  const { uri, error } = useImageUri(source);
  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label && error ? t("media.unavailable", { label }) : label}
      style={[styles.frame, style]}
    >
      {uri && (
        <Image
          source={{ uri }}
          contentFit={contentFit}
          // A copy in the library's disk cache would outlive sign-out.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {error && <Icon name="cloud-off" size={20} color="muted" />}
      {!uri && !error && <ActivityIndicator size={16} aria-hidden />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
