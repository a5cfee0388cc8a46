import { RADII } from "./tokens.js";

/** Returns React Native Paper's `baseTheme` with every colour role mapped to `colors`. */
export function buildPaperTheme(baseTheme, colors) {
  const accentRoles = ["Primary", "Secondary", "Tertiary"].flatMap((role) => [
    [role.toLowerCase(), colors.accent],
    [`on${role}`, colors.onAccent],
    [`${role.toLowerCase()}Container`, colors.softAccent],
    [`on${role}Container`, colors.accent],
  ]);
  const elevationLevels = [1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.raisedSurface]);
  return {
    ...baseTheme,
    roundness: RADII.control,
    colors: {
      ...baseTheme.colors,
      ...Object.fromEntries(accentRoles),
      background: colors.page,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.card,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.card,
      onSurfaceDisabled: colors.muted,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      inversePrimary: colors.softAccent,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      onError: colors.onAccent,
      backdrop: colors.backdrop,
      elevation: { level0: "transparent", ...Object.fromEntries(elevationLevels) },
    },
  };
}

/** Returns React Navigation's `baseTheme` with `colors`. */
export function buildNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
