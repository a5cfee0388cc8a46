import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";

import OverlayHost from "../components/ui/OverlayHost.jsx";
import { buildNavigationTheme } from "../lib/design/libraryThemes.js";
import { COLORS } from "../lib/design/tokens.js";
import { useTheme } from "../providers/ThemeProvider.jsx";

const NAVIGATION_THEMES = {
  light: buildNavigationTheme(DefaultTheme, COLORS.light),
  dark: buildNavigationTheme(DarkTheme, COLORS.dark),
};

/** The themed navigation container, with the host of its sheets and dialogs. */
export default function NavigationRoot({ children, ...props }) {
  const { scheme } = useTheme();
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[scheme]} {...props}>
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
