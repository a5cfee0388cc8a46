import { FlexWidget, TextWidget } from "react-native-android-widget";

import { RADII, SPACING, TYPOGRAPHY } from "../../lib/design/tokens.js";

const { fontSize, lineHeight } = TYPOGRAPHY.label;
const TWO_COLUMN_MIN_WIDTH = 260;

/** The launcher shows the widget as an image, so screen readers need its text as a label. */
function describeSection({ heading, rows }) {
  return [heading, ...rows.map(({ label, title }) => `${label} ${title}`.trim())].join(", ");
}

function Line({ text, maxLines = 1, ...style }) {
  return (
    <TextWidget text={text} maxLines={maxLines} truncate="END" style={{ fontSize, ...style }} />
  );
}

function Section({ section, colors, style }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: section.url }}
      accessibilityLabel={describeSection(section)}
      style={style}
    >
      <Line text={section.heading} color={colors.text} fontWeight="800" />
      {section.rows.map(({ label, title, isOverdue }, index) => (
        <FlexWidget key={index} style={styles.row}>
          <Line
            text={label || "○"}
            color={isOverdue ? colors.danger : colors.muted}
            fontWeight="600"
          />
          {title && <Line text={title} color={colors.text} />}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

/** Draws a timeline entry's props in a widget of `width` × `height` dp. It cannot use hooks. */
export default function MyDayLayout({ content, scheme, width, height, fontScale }) {
  const { heading, message, sections, url } = content;
  const colors = content.colors[scheme];
  const hasColumns = width >= TWO_COLUMN_MIN_WIDTH;
  const stackedCount = hasColumns ? 1 : sections.length;
  const bodyHeight = height - 2 * SPACING.sm - lineHeight * fontScale;
  const sectionLineCount = Math.floor(
    (bodyHeight / stackedCount - SPACING.xxs) / (lineHeight * fontScale),
  );
  const rowCount = Math.max(0, sectionLineCount - 1);

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={[heading, message].filter(Boolean).join(", ")}
      style={{ ...styles.widget, backgroundColor: colors.surface }}
    >
      <Line text={heading.toUpperCase()} color={colors.accent} fontWeight="700" />
      {message && <Line text={message} color={colors.muted} maxLines={4} />}
      <FlexWidget style={hasColumns ? styles.columns : styles.stack}>
        {sections.map((section) => (
          <Section
            key={section.url}
            section={{ ...section, rows: section.rows.slice(0, rowCount) }}
            colors={colors}
            style={hasColumns ? styles.column : styles.stackedSection}
          />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  widget: {
    width: "match_parent",
    height: "match_parent",
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    flexGap: SPACING.xxs,
    borderRadius: RADII.dialog,
  },
  columns: {
    width: "match_parent",
    height: "match_parent",
    flexDirection: "row",
    flexGap: SPACING.sm,
  },
  column: { width: 0, flex: 1, height: "match_parent" },
  stack: { width: "match_parent", flexGap: SPACING.xxs },
  stackedSection: { width: "match_parent" },
  row: { flexDirection: "row", flexGap: SPACING.xxs },
};
