import { StyleSheet, View } from "react-native";

import { useI18n } from "../../../hooks/useI18n.js";
import { RADII } from "../../../lib/design/tokens.js";
import { useTheme } from "../../../providers/ThemeProvider.jsx";
import Icon from "../../ui/Icon.jsx";
import ListRow from "../../ui/ListRow.jsx";

/** Earlier lines that match the description being typed. */
export default function LineSuggestions({ lines, onSelect }) {
  const { t, formatAmount } = useI18n();
  const { colors } = useTheme();
  return (
    <View style={[styles.list, { backgroundColor: colors.raisedSurface }]}>
      {lines.map((line) => (
        <ListRow
          key={line.description}
          title={line.description}
          subtitle={`${formatAmount(line.unitPriceCents)} / ${t(`documents.units.${line.unit}`)}`}
          trailing={<Icon name="arrow-up-left" color="accent" />}
          onPress={() => onSelect(line)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: RADII.control },
});
