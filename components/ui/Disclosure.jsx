import { useState } from "react";
import { StyleSheet } from "react-native";

import { SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

/** Collapses rarely used fields inside a card. It expands when `hasError`, so no error is hidden. */
export default function Disclosure({
  label,
  trailing,
  isInitiallyExpanded = false,
  hasError,
  children,
}) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <>
      <Row style={styles.header}>
        <Touchable
          label={label}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="label" color="accent" style={styles.label}>
            {label}
          </Text>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={16} color="accent" />
        </Touchable>
        {trailing}
      </Row>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -SPACING.xs },
  toggle: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xxs,
  },
  label: { flexShrink: 1 },
});
