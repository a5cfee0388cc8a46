import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../lib/design/tokens.js";
import GroupedRow from "./GroupedRow.jsx";
import ItemList from "./ItemList.jsx";
import Text from "./Text.jsx";

function flattenGroups(groups) {
  return groups.flatMap((group) => [
    { id: `header:${group.id}`, group },
    ...group.rows.map((row, index) => ({ id: row.id, group, row, index })),
  ]);
}

function getItemType({ row }) {
  return row ? "row" : "header";
}

function GroupHeader({ group: { title, subtitle } }) {
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading" numberOfLines={2}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="metadata" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

/** An `ItemList` of `{ id, title, subtitle, rows }` groups, each under its header. */
export default function GroupList({ groups, renderRow, ...props }) {
  const items = useMemo(() => flattenGroups(groups), [groups]);

  function renderItem({ group, row, index }) {
    if (!row) return <GroupHeader group={group} />;
    return (
      <GroupedRow index={index} rowCount={group.rows.length}>
        {renderRow(row)}
      </GroupedRow>
    );
  }

  return <ItemList items={items} renderItem={renderItem} getItemType={getItemType} {...props} />;
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
