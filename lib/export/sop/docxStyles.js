import { AlignmentType, BorderStyle, LevelFormat } from "docx";

import { COLORS } from "../../design/tokens.js";

// Font sizes are in half-points; spacing and indents are in twentieths of a point.

const { accent, muted, text } = COLORS.light;

const LANGUAGE_TAGS = { fr: "fr-FR", en: "en-GB" };

function defineList(reference, format, marker) {
  const style = { paragraph: { indent: { left: 560, hanging: 340 } } };
  return { reference, levels: [{ level: 0, format, text: marker, style }] };
}

function defineStyle(name, options) {
  return { id: name, name, basedOn: "Normal", quickFormat: true, ...options };
}

/** One list definition per block type. */
export const NUMBERING = {
  config: [
    defineList("bulleted", LevelFormat.BULLET, "•"),
    defineList("numbered", LevelFormat.DECIMAL, "%1."),
  ],
};

/** Returns named styles, so that the recipient can restyle the whole document in Word. */
export function buildStyles(language) {
  const alignment = AlignmentType.CENTER;
  return {
    default: {
      document: {
        run: { font: "Arial", size: 21, language: { value: LANGUAGE_TAGS[language] } },
        paragraph: { spacing: { after: 100, line: 276, lineRule: "auto" } },
      },
      title: { run: { size: 42, bold: true, color: text } },
      heading1: {
        run: { size: 26, bold: true, color: accent },
        paragraph: { spacing: { before: 320, after: 100 }, keepNext: true, outlineLevel: 0 },
      },
      listParagraph: { paragraph: { contextualSpacing: true } },
    },
    paragraphStyles: [
      { id: "Normal", name: "Normal", quickFormat: true },
      defineStyle("Subtitle", {
        run: { size: 18, color: muted },
        paragraph: {
          border: { bottom: { style: BorderStyle.SINGLE, size: 12, space: 8, color: accent } },
        },
      }),
      defineStyle("Picture", {
        paragraph: { alignment, keepNext: true, spacing: { before: 120 } },
      }),
      defineStyle("Caption", { run: { size: 18, color: muted }, paragraph: { alignment } }),
      defineStyle("Footer", { run: { size: 16, color: muted }, paragraph: { alignment } }),
    ],
  };
}
