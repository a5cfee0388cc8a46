import { StyleSheet, View } from "react-native";

import { useContentStyle } from "../../hooks/useContentStyle.js";
import { SPACING } from "../../lib/design/tokens.js";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

/** The header of a tab. `children` go under the title: fact chips, search, filters. */
export default function TabHeader({ overline, title, action, children }) {
  return (
    <View style={[styles.header, useContentStyle()]}>
      <Row>
        <View style={styles.titles}>
          <Text variant="overline" color="muted">
            {overline}
          </Text>
          <Text variant="pageTitle" role="heading" numberOfLines={2}>
            {title}
          </Text>
        </View>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  titles: { flex: 1 },
});
