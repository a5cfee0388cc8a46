import { Pressable, StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { RADII, SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Icon from "../ui/Icon.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";
import MoveButtons from "./MoveButtons.jsx";
import SopImage from "./SopImage.jsx";

const HANDLE_DELAY_MS = 100;

/** The drag handle is hidden from screen readers, which use the move buttons. */
export default function GalleryRow({
  image,
  index,
  imageCount,
  isDragged,
  onDrag,
  onMove,
  onOpen,
  onEditCaption,
}) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const number = index + 1;
  const name = t("sops.image.name", { number });
  return (
    <View style={[styles.row, { backgroundColor: isDragged ? colors.softAccent : colors.card }]}>
      <Pressable
        aria-hidden
        onLongPress={onDrag}
        delayLongPress={HANDLE_DELAY_MS}
        style={styles.handle}
      >
        <Icon name="menu" color="muted" />
      </Pressable>
      <Touchable label={t("sops.image.open", { number })} onPress={onOpen} onLongPress={onDrag}>
        <SopImage imageId={image.id} contentFit="cover" style={styles.thumbnail} />
      </Touchable>
      <Touchable
        label={t("sops.image.captionOf", { number })}
        accessibilityHint={image.caption}
        onPress={onEditCaption}
        onLongPress={onDrag}
        style={styles.caption}
      >
        <Text variant="strong">{name}</Text>
        <Text variant="metadata" color={image.caption ? "muted" : "accent"} numberOfLines={3}>
          {image.caption || t("sops.image.addCaption")}
        </Text>
      </Touchable>
      <View>
        <MoveButtons name={name} index={index} itemCount={imageCount} onMove={onMove} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: SPACING.xs,
    borderRadius: RADII.card,
  },
  handle: {
    width: TOUCH_TARGET,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  thumbnail: { width: 72, height: 72, borderRadius: RADII.small },
  caption: { flex: 1, alignSelf: "stretch", justifyContent: "center", paddingLeft: SPACING.sm },
});
