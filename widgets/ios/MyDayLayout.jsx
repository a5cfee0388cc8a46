import { HStack, Image, Link, Text, VStack } from "@expo/ui/swift-ui";
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  monospacedDigit,
  padding,
  privacySensitive,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";

/**
 * Babel turns this function into a string that the widget extension evaluates, so it can use only
 * its parameters and `@expo/ui`. WidgetKit passes empty `props` for its placeholder.
 */
export default function MyDayLayout(props, environment) {
  "widget";
  if (!props.colors) {
    return (
      <VStack modifiers={[containerBackground("clear", "widget")]}>
        <Text>Alidade</Text>
      </VStack>
    );
  }

  const { heading, message, sections, url } = props;
  const colors = environment.colorScheme === "dark" ? props.colors.dark : props.colors.light;
  const isSmall = environment.widgetFamily === "systemSmall";
  const size = isSmall ? 12 : 13;
  const rowCount = isSmall && sections.length > 1 ? 2 : 4;
  const fillFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "topLeading" });

  function renderLine(text, color, weight, modifiers = []) {
    const textModifiers = [font({ size, weight }), foregroundStyle(color), lineLimit(1)];
    return text ? <Text modifiers={textModifiers.concat(modifiers)}>{text}</Text> : null;
  }

  function renderRow(row, index) {
    const labelColor = row.isOverdue ? colors.danger : colors.muted;
    return (
      <HStack key={index} spacing={5}>
        {row.label ? null : <Image systemName="circle" size={size - 3} color={colors.muted} />}
        {renderLine(row.label, labelColor, "semibold", [monospacedDigit(), layoutPriority(1)])}
        {renderLine(row.title, colors.text, "regular", [privacySensitive()])}
      </HStack>
    );
  }

  function renderSection(section) {
    return (
      <VStack
        key={section.url}
        alignment="leading"
        spacing={2}
        modifiers={isSmall ? [] : [fillFrame]}
      >
        {renderLine(section.heading, colors.text, "heavy")}
        {section.rows.slice(0, rowCount).map(renderRow)}
      </VStack>
    );
  }

  function renderBody() {
    if (message) {
      return <Text modifiers={[font({ size: 14 }), foregroundStyle(colors.muted)]}>{message}</Text>;
    }
    // A small widget is a single tap target.
    if (isSmall) return sections.map(renderSection);
    return (
      <HStack alignment="top" spacing={12}>
        {sections.map((section) => (
          <Link key={section.url} destination={section.url}>
            {renderSection(section)}
          </Link>
        ))}
      </HStack>
    );
  }

  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[
        fillFrame,
        // iOS adds content margins from version 17.
        padding({ all: environment.widgetContentMargins ? 0 : 16 }),
        containerBackground(colors.surface, "widget"),
        widgetURL(url),
      ]}
    >
      {renderLine(heading.toUpperCase(), colors.accent, "bold")}
      {renderBody()}
    </VStack>
  );
}
