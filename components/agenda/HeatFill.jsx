import { StyleSheet, View } from "react-native";

import { useTheme } from "../../providers/ThemeProvider.jsx";

// Ordinary text keeps a contrast of 4.5 on levels 0 to 3. Level 4 takes the `onAccent` colour.
const OPACITIES_BY_LEVEL = [0, 0.14, 0.32, 0.52, 1];

/** Shades its parent with the colour of a heatmap `level`. */
export default function HeatFill({ level }) {
  const { colors } = useTheme();
  const fillStyle = { backgroundColor: colors.accent, opacity: OPACITIES_BY_LEVEL[level] };
  return <View style={[StyleSheet.absoluteFill, fillStyle]} />;
}
