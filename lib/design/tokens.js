export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32, xxxl: 40 };

export const RADII = { small: 8, control: 12, card: 14, dialog: 18, pill: 999 };

export const TOUCH_TARGET = 44;
export const TABLET_MIN_WIDTH = 768;
export const MAX_CONTENT_WIDTH = 1080;
export const MAX_FORM_WIDTH = 760;

export const TYPOGRAPHY = {
  pageTitle: { fontSize: 24, lineHeight: 30, fontWeight: "900" },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: "900", fontVariant: ["tabular-nums"] },
  section: { fontSize: 17, lineHeight: 22, fontWeight: "800" },
  body: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: "800" },
  amount: { fontSize: 14, lineHeight: 20, fontWeight: "800", fontVariant: ["tabular-nums"] },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "700" },
  metadata: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "700",
    textTransform: "uppercase",
    letterSpacing: 0.5,
  },
};

export const COLORS = {
  light: {
    page: "#FFFFFF",
    surface: "#FFFFFF",
    raisedSurface: "#FFFFFF",
    card: "#E9EEF5",
    border: "#D4DCE6",
    inputBorder: "#C7D1DD",
    text: "#15202B",
    muted: "#5F6C7B",
    accent: "#0B6477",
    onAccent: "#FFFFFF",
    softAccent: "#DFF1F5",
    danger: "#B42318",
    warning: "#955400",
    success: "#157347",
    backdrop: "rgba(21, 32, 43, 0.45)",
  },
  dark: {
    page: "#000000",
    surface: "#0B0B0C",
    raisedSurface: "#1D1D21",
    card: "#151517",
    border: "#2B2B31",
    inputBorder: "#303038",
    text: "#F5F5F5",
    muted: "#A1A1AA",
    accent: "#4CC9E0",
    onAccent: "#000000",
    softAccent: "#0C2E36",
    danger: "#F87171",
    warning: "#F2A93B",
    success: "#34C38F",
    backdrop: "rgba(0, 0, 0, 0.7)",
  },
};

/** Text and fill pairs for pills, banners and tinted icons. */
export const TONES = {
  light: {
    accent: { text: "#0B6477", fill: "#DFF1F5" },
    amber: { text: "#744210", fill: "#FDF0C8" },
    blue: { text: "#1C3F8F", fill: "#D6E5FD" },
    green: { text: "#14562F", fill: "#D3F5DF" },
    orange: { text: "#82330F", fill: "#FFE4CC" },
    red: { text: "#971C14", fill: "#FDDEDB" },
    grey: { text: "#3D4856", fill: "#D9E0E9" },
    purple: { text: "#58238C", fill: "#ECDFFC" },
  },
  dark: {
    accent: { text: "#4CC9E0", fill: "#0C2E36" },
    amber: { text: "#FBE08F", fill: "#382B0B" },
    blue: { text: "#A3C8FC", fill: "#162849" },
    green: { text: "#8CE8B0", fill: "#10301D" },
    orange: { text: "#FCBD80", fill: "#3C1E0B" },
    red: { text: "#FBACA6", fill: "#411512" },
    grey: { text: "#D0D3D9", fill: "#2B2B31" },
    purple: { text: "#D7B9FB", fill: "#2E1846" },
  },
};
