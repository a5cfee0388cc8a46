import { Pressable, StyleSheet } from "react-native";

import { useAction } from "../../hooks/useAction.js";

/** The base of tappable surfaces: dims while pressed, and runs `onPress` through `useAction`. */
export default function Touchable({ onPress, role = "button", label, style, ...props }) {
  const { run } = useAction(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => void run()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
