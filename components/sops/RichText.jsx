import { StyleSheet, Text as NativeText, View } from "react-native";

import { SPACING } from "../../lib/design/tokens.js";
import { groupBlocks } from "../../lib/sops/richText.js";
import Text from "../ui/Text.jsx";

function Block({ block: { type, runs }, number }) {
  return (
    <View accessible style={styles.block}>
      {type !== "paragraph" && (
        <Text style={[styles.text, styles.marker]}>{type === "numbered" ? `${number}.` : "•"}</Text>
      )}
      <Text selectable style={[styles.text, styles.content]}>
        {runs.map(({ text, marks }, index) => (
          <NativeText key={index} style={marks.map((mark) => styles[mark])}>
            {text}
          </NativeText>
        ))}
      </Text>
    </View>
  );
}

export default function RichText({ blocks }) {
  return groupBlocks(blocks).flatMap((group, groupIndex) =>
    group.blocks.map((block, index) => (
      <Block key={`${groupIndex}/${index}`} block={block} number={index + 1} />
    )),
  );
}

const styles = StyleSheet.create({
  block: { minHeight: SPACING.sm, flexDirection: "row", gap: SPACING.xs },
  text: { fontSize: 15, lineHeight: 22 },
  marker: { minWidth: SPACING.md, textAlign: "right", fontVariant: ["tabular-nums"] },
  content: { flex: 1 },
  bold: { fontWeight: "700" },
  italic: { fontStyle: "italic" },
  underline: { textDecorationLine: "underline" },
});
