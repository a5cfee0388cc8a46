import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../providers/ThemeProvider.jsx";

/** The root of every screen: a header, then a `ScrollBody`, a `FormBody` or an `ItemList`. */
export default function Screen({ isCentered, children }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View
      style={[
        styles.screen,
        isCentered && styles.centered,
        insetStyle,
        { backgroundColor: colors.page },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  centered: { justifyContent: "center" },
});
