import { StyleSheet } from "react-native";

import { SPACING } from "../../lib/design/tokens.js";
import Card from "./Card.jsx";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

/** A key figure. `onPress` opens the rows behind it. */
export default function FigureCard({
  icon,
  label,
  value,
  caption,
  captionColor = "muted",
  onPress,
}) {
  return (
    <Card
      label={[label, value, caption].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.card}
    >
      <Row style={styles.header}>
        <Text variant="metadata" color="muted" style={styles.label}>
          {label}
        </Text>
        <Icon name={icon} size={16} color="accent" />
      </Row>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {Boolean(caption) && (
        <Text variant="metadata" color={captionColor} numberOfLines={2}>
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xxs },
  header: { alignItems: "flex-start", gap: SPACING.xxs },
  label: { flex: 1 },
});
