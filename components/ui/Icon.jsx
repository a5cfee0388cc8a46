import Feather from "@expo/vector-icons/Feather";

import { useTheme } from "../../providers/ThemeProvider.jsx";

/** A decorative Feather icon, in a theme `color` or in the text colour of a `tone`. */
export default function Icon({ name, size = 18, color = "text", tone }) {
  const { colors, tones } = useTheme();
  return (
    <Feather name={name} size={size} color={tone ? tones[tone].text : colors[color]} aria-hidden />
  );
}
