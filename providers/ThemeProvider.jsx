import Feather from "@expo/vector-icons/Feather";
import { StatusBar } from "expo-status-bar";
import { createContext, use } from "react";
import { useColorScheme } from "react-native";
import { DefaultTheme, PaperProvider } from "react-native-paper";

import { buildPaperTheme } from "../lib/design/libraryThemes.js";
import { COLORS, TONES } from "../lib/design/tokens.js";
import { usePreferences } from "./PreferencesProvider.jsx";

const THEMES = {
  light: { scheme: "light", colors: COLORS.light, tones: TONES.light },
  dark: { scheme: "dark", colors: COLORS.dark, tones: TONES.dark },
};

// Paper's Babel plugin cannot resolve MD3DarkTheme, so importing it would bundle the whole library.
const PAPER_THEMES = {
  light: buildPaperTheme(DefaultTheme, COLORS.light),
  dark: buildPaperTheme({ ...DefaultTheme, dark: true }, COLORS.dark),
};

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <Feather name={name} color={color} size={size} aria-hidden />,
};

const ThemeContext = createContext(null);

/** Returns `{ scheme, colors, tones }`. */
export function useTheme() {
  return use(ThemeContext);
}

export default function ThemeProvider({ children }) {
  const { preferences } = usePreferences();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preferences.theme === "system" ? systemScheme : preferences.theme;
  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <PaperProvider theme={PAPER_THEMES[scheme]} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
