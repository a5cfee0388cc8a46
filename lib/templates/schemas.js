import { mixed, object, string } from "yup";

import { defineText, REQUIRED } from "../forms/fields.js";

export const LINE_LAYOUTS = ["classic", "compact", "detailed"];

export const ACCENT_PRESETS = {
  teal: "#0B6477",
  blue: "#1F4FA3",
  green: "#2F6B3C",
  yellow: "#F2B705",
  terracotta: "#B4492A",
  plum: "#6B2D7B",
  slate: "#26313D",
};

const MAX_FOOTER_LENGTH = 1000;

/** Reads "0b6477", "#0B6477" and the shorthand "#07a". */
function normalizeHex(text) {
  const digits = text.replace(/\s/g, "").replace(/^#+/, "").toUpperCase();
  return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}

/** `logo` is an image source, or null. */
export const templateSchema = object({
  name: defineText().required(REQUIRED),
  layout: string().oneOf(LINE_LAYOUTS),
  accentHex: string()
    .transform(normalizeHex)
    .matches(/^#[0-9A-F]{6}$/, { message: { code: "invalidColor" } }),
  footerText: defineText(MAX_FOOTER_LENGTH),
  logo: mixed().nullable(),
});

/** Returns the colour that `text` names as "#RRGGBB", or null. */
export function parseAccentHex(text) {
  const schema = templateSchema.fields.accentHex;
  return schema.isValidSync(text) ? schema.cast(text) : null;
}
