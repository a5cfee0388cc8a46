import { StyleSheet, View } from "react-native";

import { SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import Icon from "./Icon.jsx";
import IconTile from "./IconTile.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

/**
 * A row with an `icon` or a `leading` element, a `title` over a `subtitle`, and a `trailing`
 * element. With `onPress` it is a button, whose default `trailing` is a chevron.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  ...props
}) {
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="metadata" color="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
});
