import { Children } from "react";
import { View } from "react-native";

import GroupedRow from "./GroupedRow.jsx";

/** A short list of rows. Long lists use `ItemList`. */
export default function RowGroup({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} index={index} rowCount={rows.length}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
